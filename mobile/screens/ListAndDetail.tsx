import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { DetailPaneContext, type Destination } from '@/context/DetailPaneContext';
import { useWindowShape } from '@/hooks/useWindowShape';
import { recordScreens } from './record-screens';

const NOTHING_OPEN = { name: 'NothingOpen' };

function Hint() {
  return (
    <View className="flex-1 items-center justify-center gap-3 bg-page p-8">
      <Icon name="documents-outline" size={48} color="outline" />
      <Text color="secondary" className="text-center">
        What you open from the list appears here.
      </Text>
    </View>
  );
}

const DetailStack = createNativeStackNavigator({
  screenOptions: { headerShown: false, animation: 'none' },
  screenLayout: ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>,
  screens: { NothingOpen: () => null, ...recordScreens },
}).getComponent();

interface PanesProps {
  list: ReactNode;
  overview: ReactNode;
  /** The rest is the detail stack's. */
  state: NavigationState;
  navigation: { dispatch(action: NavigationAction): void };
  children: ReactNode;
}

function Panes({ list, overview, state, navigation, children: detail }: PanesProps) {
  const isTablet = useWindowShape() === 'tablet';
  const shown = state.routes.slice(1).at(-1);

  function show({ name, params }: Destination) {
    if (name === shown?.name && JSON.stringify(params) === JSON.stringify(shown.params)) return;
    navigation.dispatch(
      CommonActions.reset({ index: 1, routes: [NOTHING_OPEN, { name, params }] }),
    );
  }

  // A record stays open, and takes the whole width, when a tablet's window is made narrow.
  return (
    <View className="flex-1 flex-row bg-page">
      <View
        style={{ display: shown && !isTablet ? 'none' : 'flex' }}
        className={isTablet ? 'w-1/3 min-w-[360px] border-r border-divider' : 'flex-1'}
      >
        <DetailPaneContext value={isTablet ? { shown, show } : null}>
          <ErrorBoundary>{list}</ErrorBoundary>
        </DetailPaneContext>
      </View>
      {shown && <View className="flex-1">{detail}</View>}
      {!shown && isTablet && <ErrorBoundary>{overview}</ErrorBoundary>}
    </View>
  );
}

/**
 * Gives a list screen a stack of its own beside it on a tablet. The list uses `useDetail`.
 * `Overview` has that room while no record is open.
 */
export function listAndDetail<Props extends object>(
  List: ComponentType<Props>,
  Overview: ComponentType<Props> = Hint,
) {
  return function ListAndDetail(props: Props) {
    const list = <List {...props} />;
    const overview = <Overview {...props} />;

    return <DetailStack layout={(stack) => <Panes list={list} overview={overview} {...stack} />} />;
  };
}
