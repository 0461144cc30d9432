import {
  createStaticNavigation,
  DefaultTheme,
  type StaticParamList,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { useColors } from '@/hooks/useColors';
import { formScreens } from './forms/screens';
import { ProjectHomeScreen } from './projects/ProjectHomeScreen';
import { ProjectsScreen } from './projects/ProjectsScreen';
import { SettingsScreen } from './settings/SettingsScreen';

const stack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>,
  screens: {
    Projects: ProjectsScreen,
    ProjectHome: ProjectHomeScreen,
    Settings: SettingsScreen,
    ...formScreens,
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
