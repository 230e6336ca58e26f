import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type LibraryTabs = { MyMaps: undefined; Received: undefined };

export type AppRoutes = {
  Library: NavigatorScreenParams<LibraryTabs> | undefined;
  Editor: { id: string };
  Viewer: { code: string };
  /** With a code, it is tried at once. */
  AddByCode: { code: string } | undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes an app's routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends AppRoutes {}
  }
}

export const linking: LinkingOptions<AppRoutes> = {
  prefixes: ['sharedroutemap://'],
  config: {
    // So that Back from a link leads to the Library.
    initialRouteName: 'Library',
    screens: {
      Library: { screens: { MyMaps: '', Received: 'received' } },
      Editor: 'edit/:id',
      Viewer: 'm/:code',
      AddByCode: 'add',
      Settings: 'settings',
    },
  },
};
