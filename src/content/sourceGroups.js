import { AQI_GUIDE } from './airQuality';
import { ARTICLES } from './articles';
import { EMERGENCY_GUIDE } from './emergency';
import { INHALER_DEVICES } from './inhalers';
import { MILESTONES } from './milestones';
import { RECOVERY_POSITIONS } from './recoveryPositions';
import { TECHNIQUES } from './techniques';
import { OXIMETER_GUIDE, QUIT_GUIDE } from './trackerGuides';

function collectSourceIds(items) {
  return [...new Set(items.flatMap(item => item.sourceIds))].sort();
}

/** The source lists under Settings > About. */
export const SOURCE_GROUPS = [
  {
    id: 'milestones',
    title: 'Quit-smoking milestones',
    icon: 'smoking-off',
    sourceIds: collectSourceIds([...MILESTONES, QUIT_GUIDE]),
  },
  {
    id: 'articles',
    title: 'Articles',
    icon: 'book-open-page-variant-outline',
    sourceIds: collectSourceIds(ARTICLES),
  },
  {
    id: 'inhalers',
    title: 'Inhaler coach',
    icon: 'inhaler',
    sourceIds: collectSourceIds(INHALER_DEVICES),
  },
  {
    id: 'breathing',
    title: 'Breathe & Move',
    icon: 'weather-windy',
    sourceIds: collectSourceIds([...TECHNIQUES, ...RECOVERY_POSITIONS]),
  },
  {
    id: 'guides',
    title: 'Safety and air guides',
    icon: 'lifebuoy',
    sourceIds: collectSourceIds([EMERGENCY_GUIDE, OXIMETER_GUIDE, AQI_GUIDE]),
  },
];
