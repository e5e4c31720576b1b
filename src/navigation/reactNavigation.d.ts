import type { StackRoutes } from './routes';

declare global {
  namespace ReactNavigation {
    /** Types `useNavigation` everywhere. */
    interface RootParamList extends StackRoutes {
      Tabs: StackRoutes['Tabs'];
    }
  }
}
