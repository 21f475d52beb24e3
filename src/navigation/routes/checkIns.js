import { GetHelpScreen } from '../../screens/today/GetHelpScreen';

export const CHECK_IN_SCREENS = {};
export const CHECK_IN_RESCUE_SCREENS = { GetHelp: GetHelpScreen };
