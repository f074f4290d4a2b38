import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  MyView: undefined;
  Decide: undefined;
  Atlas: { query: string } | undefined;
  Twin: undefined;
};

/** What a share card shows. A raise passes only its changes, as fractions. */
export type ShareSubject =
  | { kind: 'position' }
  | { kind: 'raise'; headlineRaise: number; realRaise: number; realLifeHourChange: number };

export type RootStackParamList = {
  Welcome: undefined;
  MethodLimits: undefined;
  HomeSetup: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Income: { showsAssumptionsFirst: boolean } | undefined;
  Share: ShareSubject;
  PlaceSearch: { query: string };
  PlaceDetail: { placeId: string };

  RaiseTest: { decisionId: string } | undefined;
  OfferReader: { decisionId?: string; placeId?: string } | undefined;
  Compare: undefined;

  KitPurchase: { decisionId: string };
  KitDetail: { decisionId: string };

  TwinOptIn: undefined;
  TwinThread: undefined;
  DecisionRoom: { roomId: string };
  Safety: undefined;

  Settings: undefined;
  HomeSettings: undefined;
  Privacy: undefined;
  Method: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
