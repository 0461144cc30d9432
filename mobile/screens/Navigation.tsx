import {
  createStaticNavigation,
  DefaultTheme,
  type StaticParamList,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { useColors } from '@/hooks/useColors';
import { approvalScreens } from './approvals/screens';
import { formScreens } from './forms/screens';
import { ProjectHomeScreen } from './projects/ProjectHomeScreen';
import { ProjectsScreen } from './projects/ProjectsScreen';
import { purchasingScreens } from './purchasing/screens';
import { SettingsScreen } from './settings/SettingsScreen';
import { templateScreens } from './templates/screens';
import { ticketScreens } from './tickets/screens';
import { timecardScreens } from './timecards/screens';

const stack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>,
  screens: {
    Projects: ProjectsScreen,
    ProjectHome: ProjectHomeScreen,
    Settings: SettingsScreen,
    ...formScreens,
    ...approvalScreens,
    ...timecardScreens,
    ...ticketScreens,
    ...purchasingScreens,
    ...templateScreens,
  },
});

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof stack> {}
  }
}

const Stack = createStaticNavigation(stack);

export function Navigation() {
  const { page } = useColors();
  return (
    <Stack theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }} />
  );
}
