import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';

export type HistoryTab = 'reports' | 'recommendations' | 'treatments';

/** The parameters of every screen. */
export type RouteParams = {
  Language: undefined;
  SignIn: { contact?: string } | undefined;
  VerifyCode: { contact: string; inviteCode?: string };
  ProfileSetup: undefined;
  Invite: { code?: string; contact?: string } | undefined;

  Plots: undefined;
  Inbox: undefined;
  Settings: undefined;

  ArchivedPlots: undefined;
  PlotForm: { plotId?: string } | undefined;
  PlotDetails: { plotId: string };
  /** With `messageId`, the feed opens at that message. */
  Feed: { plotId: string; messageId?: string };
  History: { plotId: string; tab?: HistoryTab; season?: string | null };
  PhotoReview: { plotId: string };
  PhotoViewer: { plotId: string; messageId: string; index: number };
  /** With `replacedRecommendationId`, the form writes a correction. */
  WriteRecommendation: { plotId: string; replacedRecommendationId?: string };
  WithdrawRecommendation: { plotId: string; recommendationId: string };
  Treatment: { plotId: string; treatmentId: string };

  Invites: undefined;
  InviteForm: undefined;
  Members: undefined;
  Privacy: undefined;
};

export type ScreenName = keyof RouteParams;

export type ScreenProps<Name extends ScreenName> = BottomTabScreenProps<RouteParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this name.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Merges with its declaration.
    interface RootParamList extends RouteParams {}
  }
}
