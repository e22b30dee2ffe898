import { EnterCodeScreen } from '../screens/account/EnterCodeScreen.js';
import { LegalScreen } from '../screens/account/LegalScreen.js';
import { SettingsScreen } from '../screens/account/SettingsScreen.js';
import { SignInScreen } from '../screens/account/SignInScreen.js';
import { TransferCodeScreen } from '../screens/account/TransferCodeScreen.js';
import { BlockedScreen } from '../screens/connections/BlockedScreen.js';
import { ConnectionsScreen } from '../screens/connections/ConnectionsScreen.js';
import { ReportScreen } from '../screens/connections/ReportScreen.js';
import { FieldScreen } from '../screens/fields/FieldScreen.js';
import { FieldsScreen } from '../screens/fields/FieldsScreen.js';
import { InquiryScreen } from '../screens/fields/InquiryScreen.js';
import { NearbyScreen } from '../screens/fields/NearbyScreen.js';
import { GunScreen } from '../screens/guns/GunScreen.js';
import { GunsScreen } from '../screens/guns/GunsScreen.js';
import { ArticleScreen } from '../screens/news/ArticleScreen.js';
import { NewsScreen } from '../screens/news/NewsScreen.js';
import { NewsSearchScreen } from '../screens/news/NewsSearchScreen.js';
import { NewsWordsScreen } from '../screens/news/NewsWordsScreen.js';
import { SavedArticlesScreen } from '../screens/news/SavedArticlesScreen.js';
import { EditEquipmentScreen } from '../screens/profile/EditEquipmentScreen.js';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen.js';
import { EquipmentScreen } from '../screens/profile/EquipmentScreen.js';
import { PlayerCardScreen } from '../screens/profile/PlayerCardScreen.js';
import { PlayerScreen } from '../screens/profile/PlayerScreen.js';
import { DayCardScreen } from '../screens/records/DayCardScreen.js';
import { DayNoteScreen } from '../screens/records/DayNoteScreen.js';
import { MatchLogScreen } from '../screens/records/MatchLogScreen.js';
import { MyPageScreen } from '../screens/records/MyPageScreen.js';
import { ProgressScreen } from '../screens/records/ProgressScreen.js';
import { playerPath } from '../utils/urls.js';

export const TABS = {
  News: { screen: NewsScreen, path: '', icon: 'newspaper-variant-outline' },
  Fields: { screen: FieldsScreen, path: 'fields', icon: 'map-marker-radius-outline' },
  Guns: { screen: GunsScreen, path: 'guns', icon: 'pistol' },
  MyPage: { screen: MyPageScreen, path: 'me', icon: 'account-circle-outline' },
};

export const PUBLIC_ROUTES = {
  Article: { screen: ArticleScreen, path: 'articles/:articleId' },
  NewsSearch: { screen: NewsSearchScreen, path: 'news/search' },
  Field: { screen: FieldScreen, path: 'fields/:fieldId' },
  Gun: { screen: GunScreen, path: 'guns/:gunId' },
  Settings: { screen: SettingsScreen, path: 'settings' },
  Legal: { screen: LegalScreen, path: 'about/:page' },
};

export const VISITOR_ROUTES = {
  SignIn: { screen: SignInScreen, path: 'sign-in' },
  EnterCode: { screen: EnterCodeScreen, path: 'sign-in/code' },
};

/** A visitor who follows a link to one of these signs in first, and then arrives there. */
export const PLAYER_ROUTES = {
  SavedArticles: { screen: SavedArticlesScreen, path: 'news/saved' },
  NewsWords: { screen: NewsWordsScreen, path: 'news/words' },
  Nearby: { screen: NearbyScreen, path: 'nearby' },
  Inquiry: { screen: InquiryScreen, path: 'inquiry' },
  MatchLog: { screen: MatchLogScreen, path: 'days/:checkInId' },
  DayNote: { screen: DayNoteScreen, path: 'days/:checkInId/note' },
  DayCard: { screen: DayCardScreen, path: 'days/:checkInId/card' },
  Progress: { screen: ProgressScreen, path: 'me/progress' },
  EditProfile: { screen: EditProfileScreen, path: 'me/edit' },
  PlayerCard: { screen: PlayerCardScreen, path: 'me/card' },
  Equipment: { screen: EquipmentScreen, path: 'me/equipment' },
  EditEquipment: { screen: EditEquipmentScreen, path: 'me/equipment/edit' },
  Player: { screen: PlayerScreen, path: playerPath(':profileId') },
  Report: { screen: ReportScreen, path: 'report/:profileId' },
  Connections: { screen: ConnectionsScreen, path: 'connections' },
  Blocked: { screen: BlockedScreen, path: 'settings/blocked' },
  TransferCode: { screen: TransferCodeScreen, path: 'settings/transfer' },
};
