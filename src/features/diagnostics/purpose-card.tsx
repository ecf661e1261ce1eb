import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';

import { IconBadge } from '../../components/icon-badge';
import { ListRow } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
import { useReceiver } from '../runtime/use-stored';

const EXPERIMENTAL_PURPOSE = {
  title: 'Help add your model',
  subtitle:
    'Share this report with the app’s developers. They turn your receiver’s answers into full support for your model.',
};
const SUPPORT_PURPOSE = {
  title: 'Something not working?',
  subtitle:
    'Share this report with the app’s developers. Reports also help them add models that the app doesn’t list yet.',
};

export function PurposeCard(): ReactElement {
  const isExperimental = useReceiver(({ mode }) => mode === 'experimental');
  return (
    <ListSection>
      <ListRow
        {...(isExperimental ? EXPERIMENTAL_PURPOSE : SUPPORT_PURPOSE)}
        leading={
          <IconBadge icon={isExperimental ? FlaskConical : Stethoscope} color="accentText" />
        }
        isTitleStrong
      />
      <ListRow
        title="Nothing personal"
        subtitle="No addresses, serial number, HEOS account or names that you typed. It stays on this phone until you share it."
        leading={<IconBadge icon={ShieldCheck} color="success" />}
        isTitleStrong
      />
    </ListSection>
  );
}
