import { useNavigation } from '@react-navigation/native';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { MascotWithSign } from '../illustrations/MascotWithSign';

/** The empty state of a food screen, which leads to the scanner. */
export function ScanPrompt({ title }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      picture={<MascotWithSign icon="barcode-scan" />}
      title={title}
      message="Scan a barcode to see what is in a food."
    >
      <Button
        label="Scan a food"
        icon="barcode-scan"
        onPress={() => navigation.popTo('FoodScanner')}
      />
    </EmptyState>
  );
}
