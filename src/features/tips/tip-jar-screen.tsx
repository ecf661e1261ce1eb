import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Coffee from 'lucide-react-native/icons/coffee';
import Heart from 'lucide-react-native/icons/heart';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Popcorn from 'lucide-react-native/icons/popcorn';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ComponentProps, type ReactElement, useState } from 'react';

import { Banner } from '../../components/banner';
import { IconBadge } from '../../components/icon-badge';
import { ListRow } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
import { Screen } from '../../components/screen';
import { CompactHeader } from '../../components/screen-header';
import { StatusView } from '../../components/status-view';
import { useToast } from '../../components/toast';
import type { TipResult } from '../../domain/services';
import { TIP_PRODUCTS } from '../../domain/tips';
import { countTips, recordTip } from '../../storage/tips';
import type { ColorName } from '../../theme/colors';
import { useRuntime, useServices } from '../runtime/runtime-context';
import { useStored } from '../runtime/use-stored';

type TipProductId = (typeof TIP_PRODUCTS)[number]['id'];

const PRODUCT_BADGES: Record<TipProductId, { icon: LucideIcon; color: ColorName }> = {
  'tip.small': { icon: Coffee, color: 'tintTeal' },
  'tip.medium': { icon: Popcorn, color: 'tintAmber' },
  'tip.large': { icon: Sparkles, color: 'tintPink' },
};

const NOTICES: Partial<Record<TipResult['status'], ComponentProps<typeof Banner>>> = {
  unavailable: {
    tone: 'danger',
    title: 'Tips unavailable right now',
    message: 'Every feature still works. Try again later.',
  },
  pending: {
    tone: 'warning',
    icon: Hourglass,
    title: 'Your tip is waiting for approval',
    message: 'It will finish by itself once approved.',
  },
};

function TipJarIntroduction({ tipCount }: { tipCount: number }): ReactElement {
  if (tipCount === 0) {
    return (
      <StatusView
        icon={Heart}
        title="Every feature is free"
        message="There are no ads and nothing to unlock. If the app makes your evenings better, a tip helps keep it going."
      />
    );
  }
  const tipText = tipCount === 1 ? 'Your tip helps' : `Your ${tipCount} tips help`;
  return (
    <StatusView
      icon={HeartHandshake}
      color="tintPink"
      title="Thank you"
      message={`${tipText} keep the app going, with no ads and every feature free for everyone.`}
    />
  );
}

export function TipJarScreen(): ReactElement {
  const { tipBilling } = useServices();
  const { store } = useRuntime();
  const showToast = useToast();
  const tipCount = useStored(countTips);
  const [activeProductId, setActiveProductId] = useState<TipProductId | null>(null);
  const [outcome, setOutcome] = useState<{ status: TipResult['status']; tipCount: number }>();
  // A pending tip that is approved later raises `tipCount`, which ends its notice.
  const notice = outcome?.tipCount === tipCount ? NOTICES[outcome.status] : undefined;

  async function purchaseTip(productId: TipProductId): Promise<void> {
    setActiveProductId(productId);
    const result = await tipBilling.purchase(productId);
    if (result.status === 'purchased') {
      recordTip(store, result);
      showToast({ message: 'Your tip went through. Thank you!', tone: 'success' });
    }
    setOutcome({ status: result.status, tipCount });
    setActiveProductId(null);
  }

  return (
    <Screen
      header={<CompactHeader title="Tip jar" onBack={() => router.back()} />}
      footer={notice && <Banner {...notice} />}
    >
      <TipJarIntroduction tipCount={tipCount} />
      <ListSection footer="A tip is a one-time purchase. You see the price before you confirm.">
        {TIP_PRODUCTS.map(({ id, label }) => (
          <ListRow
            key={id}
            title={label}
            leading={<IconBadge {...PRODUCT_BADGES[id]} />}
            isTitleStrong
            isBusy={id === activeProductId}
            isDisabled={activeProductId !== null}
            onPress={() => void purchaseTip(id)}
          />
        ))}
      </ListSection>
    </Screen>
  );
}
