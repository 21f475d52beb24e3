import { Children } from 'react';
import { useAppTheme } from '../../context/ThemeContext';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/Card';

/** A titled card of rows. It renders nothing without a row. */
export function DaySection({ title, children }) {
  const { colors } = useAppTheme();
  return (
    Children.toArray(children).length > 0 && (
      <>
        <AppText
          variant="secondaryStrong"
          color={colors.secondaryText}
          isHeading
        >
          {title}
        </AppText>
        <ListCard>{children}</ListCard>
      </>
    )
  );
}
