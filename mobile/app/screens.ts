import type { ComponentType } from 'react';
import { LanguageScreen } from '@/components/auth/LanguageScreen';
import { ProfileSetupScreen } from '@/components/auth/ProfileSetupScreen';
import { SignInScreen } from '@/components/auth/SignInScreen';
import { VerifyCodeScreen } from '@/components/auth/VerifyCodeScreen';
import { FeedScreen } from '@/components/feed/FeedScreen';
import { HistoryScreen } from '@/components/history/HistoryScreen';
import { InboxScreen } from '@/components/inbox/InboxScreen';
import { InviteFormScreen } from '@/components/invites/InviteFormScreen';
import { InviteScreen } from '@/components/invites/InviteScreen';
import { InvitesScreen } from '@/components/invites/InvitesScreen';
import { MembersScreen } from '@/components/invites/MembersScreen';
import { PhotoReviewScreen } from '@/components/photos/PhotoReviewScreen';
import { PhotoViewerScreen } from '@/components/photos/PhotoViewerScreen';
import { ArchivedPlotsScreen } from '@/components/plots/ArchivedPlotsScreen';
import { PlotDetailsScreen } from '@/components/plots/PlotDetailsScreen';
import { PlotFormScreen } from '@/components/plots/PlotFormScreen';
import { PlotsScreen } from '@/components/plots/PlotsScreen';
import { WithdrawRecommendationScreen } from '@/components/recommendations/WithdrawRecommendationScreen';
import { WriteRecommendationScreen } from '@/components/recommendations/WriteRecommendationScreen';
import { PrivacyScreen } from '@/components/settings/PrivacyScreen';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { TreatmentScreen } from '@/components/treatments/TreatmentScreen';
import type { ScreenName, ScreenProps } from './routes';

type Screens = { [Name in ScreenName]?: ComponentType<ScreenProps<Name>> };

const signedInScreens = {
  Settings: SettingsScreen,
  Privacy: PrivacyScreen,
  PlotDetails: PlotDetailsScreen,
  History: HistoryScreen,
  Treatment: TreatmentScreen,
  Feed: FeedScreen,
  PhotoReview: PhotoReviewScreen,
  PhotoViewer: PhotoViewerScreen,
  Invite: InviteScreen,
} satisfies Screens;

const advisorScreens = {
  Inbox: InboxScreen,
  Invites: InvitesScreen,
  InviteForm: InviteFormScreen,
  WriteRecommendation: WriteRecommendationScreen,
  WithdrawRecommendation: WithdrawRecommendationScreen,
  ...signedInScreens,
} satisfies Screens;

/** The screens that exist in each state of the session. The first of each group is its home. */
export const screenGroups = {
  signedOut: {
    SignIn: SignInScreen,
    Language: LanguageScreen,
    VerifyCode: VerifyCodeScreen,
    Privacy: PrivacyScreen,
    Invite: InviteScreen,
  },
  profileSetup: { ProfileSetup: ProfileSetupScreen, Invite: InviteScreen },
  farmer: {
    Plots: PlotsScreen,
    PlotForm: PlotFormScreen,
    ArchivedPlots: ArchivedPlotsScreen,
    ...signedInScreens,
  },
  technician: advisorScreens,
  admin: { ...advisorScreens, Members: MembersScreen },
} satisfies Record<string, Screens>;

export type ScreenGroupName = keyof typeof screenGroups;
