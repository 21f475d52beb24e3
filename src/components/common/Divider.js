import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/ThemeContext';

export const Divider = memo(function DividerView({ style }) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[styles.divider, { backgroundColor: colors.divider }, style]}
    />
  );
});

const styles = StyleSheet.create({ divider: { height: 1 } });
