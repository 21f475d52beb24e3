import { useAppTheme } from '../../context/ThemeContext';
import { Grid } from '../common/Grid';

// Two picker fields need this width for the longest month name.
const MIN_ROW_WIDTH_EM = 20;

/** Two fields side by side where they fit. */
export function FieldPair({ children }) {
  const { fonts, windowWidth } = useAppTheme();
  return (
    <Grid
      columnCount={
        windowWidth / fonts.body.fontSize >= MIN_ROW_WIDTH_EM ? 2 : 1
      }
    >
      {children}
    </Grid>
  );
}
