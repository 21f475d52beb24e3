import { getActionPlan } from '../database/actionPlanRepository';
import { getNextAppointment } from '../database/appointmentRepository';
import { listCheckInsByDateRange } from '../database/checkInRepository';
import { getEmergencyInfo } from '../database/emergencyInfoRepository';
import { listExacerbationsByDateRange } from '../database/exacerbationRepository';
import { getLatestFoodProduct } from '../database/foodProductRepository';
import { getQuitState } from '../database/quitRepository';
import { getLatestReading } from '../database/readingRepository';
import { getLatestSputumEntry } from '../database/sputumRepository';
import { getMonthRange } from '../domain/calendar';
import { getExacerbationYearRange } from '../domain/exacerbations';

/** Loads the latest record of each My COPD tool together, so that the screen renders once. */
export async function loadToolOverview({ database }, today) {
  const monthRange = { ...getMonthRange(today), endDate: today };
  return {
    actionPlan: await getActionPlan(database),
    monthCheckIns: await listCheckInsByDateRange(database, monthRange),
    reading: await getLatestReading(database),
    sputumEntry: await getLatestSputumEntry(database),
    nextAppointment: await getNextAppointment(database, today),
    foodProduct: await getLatestFoodProduct(database),
    quitState: await getQuitState(database),
    yearExacerbations: await listExacerbationsByDateRange(
      database,
      getExacerbationYearRange(today),
    ),
    emergencyInfo: await getEmergencyInfo(database),
  };
}
