import {
  createStaticNavigation,
  DefaultTheme,
  type StaticParamList,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { useColors } from '@/hooks/useColors';
import { ApprovalsScreen } from './approvals/ApprovalsScreen';
import { FormsScreen } from './forms/FormsScreen';
import { listAndDetail } from './ListAndDetail';
import { ProjectHomeScreen } from './projects/ProjectHomeScreen';
import { ProjectsScreen } from './projects/ProjectsScreen';
import { MaterialsScreen } from './purchasing/MaterialsScreen';
import { recordScreens } from './record-screens';
import { SettingsScreen } from './settings/SettingsScreen';
import { TemplateBuilderScreen } from './templates/TemplateBuilderScreen';
import { TemplatesScreen } from './templates/TemplatesScreen';
import { TicketsScreen } from './tickets/TicketsScreen';
import { LabourOverview } from './timecards/LabourOverview';
import { TimecardsScreen } from './timecards/TimecardsScreen';

const stack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>,
  screens: {
    Projects: ProjectsScreen,
    ProjectHome: ProjectHomeScreen,
    Settings: SettingsScreen,
    Templates: TemplatesScreen,
    TemplateBuilder: TemplateBuilderScreen,
    Forms: listAndDetail(FormsScreen),
    Approvals: listAndDetail(ApprovalsScreen),
    Timecards: listAndDetail(TimecardsScreen, LabourOverview),
    Tickets: listAndDetail(TicketsScreen),
    Materials: listAndDetail(MaterialsScreen),
    ...recordScreens,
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
