import { Fragment } from 'react';
import { View } from 'react-native';
import { formatNutrientAmount } from '../../utils/formatFood';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { IconBadge } from '../common/IconBadge';
import { ValueRow } from '../common/ValueRow';

const NUTRIENTS = [
  { key: 'sodiumMg', label: 'Sodium', unit: 'mg', icon: 'grain' },
  { key: 'salt', label: 'Salt', unit: 'g', icon: 'shaker-outline' },
  { key: 'energyKcal', label: 'Energy', unit: 'kcal', icon: 'fire' },
  { key: 'protein', label: 'Protein', unit: 'g', icon: 'egg' },
  { key: 'satFat', label: 'Saturated fat', unit: 'g', icon: 'cheese' },
];

/** Returns the text of a NutrientCard, for Listen. */
export function describeNutrients({ title, nutrients }) {
  const amounts = NUTRIENTS.map(
    ({ key, label, unit }) =>
      `${label}: ${formatNutrientAmount(nutrients[key], unit)}`,
  );
  return [title, ...amounts].join('. ');
}

/** The nutrients on one basis. Every row has the same tone, because the app never grades a food. */
export function NutrientCard({ title, detail, nutrients }) {
  return (
    <Card>
      <View>
        <AppText variant="subheading" isHeading>
          {title}
        </AppText>
        {Boolean(detail) && <AppText variant="secondary">{detail}</AppText>}
      </View>
      {NUTRIENTS.map(({ key, label, unit, icon }) => (
        <Fragment key={key}>
          <Divider />
          <ValueRow
            leading={<IconBadge icon={icon} tone="blue" size={34} />}
            label={label}
            value={formatNutrientAmount(nutrients[key], unit)}
            valueVariant={nutrients[key] === null ? 'secondary' : 'subheading'}
          />
        </Fragment>
      ))}
    </Card>
  );
}
