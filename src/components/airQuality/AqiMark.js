import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { getAqiCategory } from '../../domain/airQuality';
import { Icon } from '../common/Icon';
import { AQI_PALETTE } from './aqiPalette';

/** A disc with the official color and the symbol of the category of `aqi`. */
export function AqiMark({ aqi, size }) {
  const { colors } = useAppTheme();
  const { color, icon, iconColor } = AQI_PALETTE[getAqiCategory(aqi).id];
  return (
    <View
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          backgroundColor: color,
          borderColor: colors.outline,
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.62)} color={iconColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
