import type { ReactElement } from 'react';

import { VolumeDial } from '../../components/volume/volume-dial';
import { LARGE_FADER_HEIGHT, VolumeFader } from '../../components/volume/volume-fader';
import { usePreference } from '../runtime/use-stored';
import { useZoneVolume } from '../runtime/use-zone-volume';
import type { HomeLayout } from './home-layout';

/** The only component of Home that renders again when the volume changes. */
export function MainVolumeControl({ layout }: { layout: HomeLayout }): ReactElement {
  const controlStyle = usePreference('controlStyle');
  const volumeProps = useZoneVolume('main');
  if (controlStyle === 'dial') {
    return <VolumeDial label="Volume" size={layout.dialSize} {...volumeProps} />;
  }
  const variant = layout.volumeHeight >= LARGE_FADER_HEIGHT ? 'large' : 'medium';
  return <VolumeFader label="Volume" variant={variant} {...volumeProps} />;
}
