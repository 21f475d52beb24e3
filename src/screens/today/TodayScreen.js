import { AirQualityChip } from '../../components/airQuality/AirQualityChip';
import { BaselineChangeCard } from '../../components/baseline/BaselineChangeCard';
import { CheckInCard } from '../../components/checkIn/CheckInCard';
import { BannerScreen } from '../../components/common/BannerScreen';
import { GetHelpButton } from '../../components/common/GetHelpButton';
import { Tip } from '../../components/common/Tip';
import { TodayClinicianReminder } from '../../components/help/TodayClinicianReminder';
import { SmokeFreeCard } from '../../components/quit/SmokeFreeCard';
import { TodayReminderNotice } from '../../components/reminders/MedicationReminderNotice';
import { RescueButton } from '../../components/today/RescueButton';
import { RescueMedications } from '../../components/today/RescueMedications';
import { SupplyAlerts } from '../../components/today/SupplyAlerts';
import { TimeZoneNotice } from '../../components/today/TimeZoneNotice';
import { TodayBanner } from '../../components/today/TodayBanner';
import { TodayDoses } from '../../components/today/TodayDoses';
import { QuickLogLinks } from '../../components/trackers/QuickLogLinks';
import { useAppTheme } from '../../context/ThemeContext';

export function TodayScreen({ navigation }) {
  const { isLargeText } = useAppTheme();
  // A launch is fastest in one render, unless it opens another screen above Today.
  const isContentDeferred = !navigation.isFocused();
  return (
    <BannerScreen
      banner={<TodayBanner />}
      isContentDeferred={isContentDeferred}
    >
      <RescueButton />
      <GetHelpButton />
      <TodayClinicianReminder />
      <CheckInCard />
      <BaselineChangeCard />
      <TimeZoneNotice />
      <TodayReminderNotice />
      <RescueMedications />
      <TodayDoses />
      <SupplyAlerts />
      <SmokeFreeCard />
      <QuickLogLinks />
      {isLargeText && <AirQualityChip />}
      <Tip
        id="today"
        message="Want larger text? Tap the gear at the top to open Settings."
      />
    </BannerScreen>
  );
}
