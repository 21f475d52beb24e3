import { useAppTheme } from '../../context/ThemeContext';
import { Grid } from '../common/Grid';

/** Two fields side by side where they fit. */
export function FieldPair({ children }) {
  return <Grid columnCount={useAppTheme().isCompact ? 1 : 2}>{children}</Grid>;
}
