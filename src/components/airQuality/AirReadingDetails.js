import { AQI_GUIDE } from '../../content/airQuality';
import { AQI_CATEGORIES } from '../../domain/airQuality';
import {
  formatAirCredit,
  formatPollutant,
  getAqiText,
} from '../../utils/formatAirReading';
import { AppText } from '../common/AppText';
import { Card, ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { SourceList } from '../common/SourceList';
import { ValueRow } from '../common/ValueRow';
import { AqiMark } from './AqiMark';

function formatAqiRange({ id, minAqi, maxAqi }) {
  return id === 'hazardous' ? `${minAqi} and up` : `${minAqi} to ${maxAqi}`;
}

/** Every pollutant of `reading`, the AQI scale, and the credit that AirNow requires. */
export function AirReadingDetails({ reading }) {
  return (
    <>
      <SectionHeader title="What is in the air" />
      <ListCard>
        {[reading, ...reading.otherPollutants].map(({ parameter, aqi }) => (
          <ListRow
            key={parameter}
            accessible
            leading={<AqiMark aqi={aqi} size={40} />}
            title={formatPollutant(parameter)}
            subtitle={getAqiText(aqi).name}
            trailing={<AppText variant="subheading">{aqi}</AppText>}
          />
        ))}
      </ListCard>
      <SectionHeader title="What the numbers mean" />
      <Card>
        {AQI_CATEGORIES.map(category => (
          <ValueRow
            key={category.id}
            leading={<AqiMark aqi={category.minAqi} size={28} />}
            label={getAqiText(category.minAqi).name}
            value={formatAqiRange(category)}
            valueVariant="secondary"
          />
        ))}
      </Card>
      <SectionHeader title="Sources" />
      <AppText variant="secondary">{formatAirCredit(reading)}</AppText>
      <SourceList sourceIds={AQI_GUIDE.sourceIds} />
    </>
  );
}
