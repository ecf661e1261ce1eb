import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ZONE_IDS } from '../../../domain/zones';
import { InputsSheet } from '../../../features/inputs/inputs-sheet';

export default function InputsRoute(): ReactElement {
  const { zone } = useLocalSearchParams();
  return <InputsSheet zone={ZONE_IDS.find((zoneId) => zoneId === zone) ?? 'main'} />;
}
