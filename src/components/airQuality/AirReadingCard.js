import { View } from 'react-native';
import { formatPollutant, getAqiText } from '../../utils/formatAirReading';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { AqiGauge } from './AqiGauge';

/** The reporting area, `timeLabel`, gauge, category and main pollutant of `reading`. */
export function AirReadingCard({ reading, timeLabel }) {
  return (
    <Card>
      <View>
        <AppText variant="subheading" align="center" isHeading>
          {reading.reportingArea}
        </AppText>
        <AppText align="center">{timeLabel}</AppText>
      </View>
      <AqiGauge aqi={reading.aqi} />
      <View>
        <AppText variant="heading" align="center">
          {getAqiText(reading.aqi).name}
        </AppText>
        <AppText variant="secondary" align="center">
          {`Main pollutant: ${formatPollutant(reading.parameter)}`}
        </AppText>
      </View>
    </Card>
  );
}
