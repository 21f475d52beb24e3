/** How each medication type appears, and what its supply is usually counted in. */
export const MEDICATION_TYPE_DETAILS = {
  inhaler: {
    label: 'Inhaler',
    groupLabel: 'Inhalers',
    icon: 'inhaler',
    tone: 'blue',
    supplyUnit: 'puff',
  },
  nebulizer: {
    label: 'Nebulizer',
    groupLabel: 'Nebulizers',
    icon: 'air-humidifier',
    tone: 'amber',
    supplyUnit: 'vial',
  },
  tablet: {
    label: 'Tablet',
    groupLabel: 'Tablets',
    icon: 'pill',
    tone: 'violet',
    supplyUnit: 'tablet',
  },
  oxygen: {
    label: 'Oxygen',
    groupLabel: 'Oxygen',
    icon: 'gas-cylinder',
    tone: 'green',
    supplyUnit: 'dose',
  },
  other: {
    label: 'Other',
    groupLabel: 'Other',
    icon: 'medical-bag',
    tone: 'neutral',
    supplyUnit: 'dose',
  },
};

export const SUPPLY_UNIT_LABELS = {
  puff: 'Puffs',
  tablet: 'Tablets',
  vial: 'Vials',
  capsule: 'Capsules',
  dose: 'Doses',
};
