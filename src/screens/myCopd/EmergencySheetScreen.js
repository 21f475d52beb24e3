import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { DocumentActions } from '../../components/documents/DocumentActions';
import { EmergencyFacts } from '../../components/help/EmergencyFacts';
import { EmergencyPanel } from '../../components/help/EmergencyPanel';
import { EMERGENCY_STATEMENT } from '../../content/emergency';
import { useToday } from '../../hooks/useNow';
import { useGetEmergencySheetQuery } from '../../store/emergencyInfoApi';
import { renderEmergencySheet } from '../../utils/emergencySheetHtml';
import { formatSheetSpeech } from '../../utils/formatEmergencySheet';

/** Facts to show to a bystander or paramedic. The lead statement never waits for the database. */
export function EmergencySheetScreen() {
  const today = useToday();
  const sheetQuery = useGetEmergencySheetQuery(today);
  const sheet = sheetQuery.data;
  return (
    <Screen
      title="Emergency Sheet"
      listenText={sheet ? formatSheetSpeech(sheet) : EMERGENCY_STATEMENT}
      footer={
        sheet && (
          <DocumentActions
            renderHtml={() => renderEmergencySheet(sheet)}
            fileName={`COPD-emergency-sheet-${today}.pdf`}
            title="COPD emergency sheet"
          />
        )
      }
    >
      <EmergencyPanel statement={EMERGENCY_STATEMENT} />
      <QueryView query={sheetQuery}>
        {() => <EmergencyFacts sheet={sheet} />}
      </QueryView>
    </Screen>
  );
}
