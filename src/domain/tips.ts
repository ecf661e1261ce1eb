/** Consumable products of the App Store and Google Play. The store's own sheet shows the price. */
export const TIP_PRODUCTS = [
  { id: 'tip.small', label: 'Small tip' },
  { id: 'tip.medium', label: 'Generous tip' },
  { id: 'tip.large', label: 'Standing ovation' },
] as const;
