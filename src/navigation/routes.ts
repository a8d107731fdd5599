import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SavedExport } from '../domain/exportJob';

export type RouteParams = {
  Projects: undefined;
  Editor: { projectId: string };
  Export: { projectId: string };
  Player: { savedExport: SavedExport };
  Settings: undefined;
};

export type RouteProps<Name extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
