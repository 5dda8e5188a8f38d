import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { AccountParams } from './routes/account.routes';
import type { AboutParams } from './routes/about.routes';
import type { AssistantParams } from './routes/assistant.routes';
import type { CrmParams } from './routes/crm.routes';
import type { DailyParams } from './routes/daily.routes';
import type { InboxParams } from './routes/inbox.routes';
import type { PhoneParams } from './routes/phone.routes';
import type { ProParams } from './routes/pro.routes';
import type { ProjectParams } from './routes/project.routes';
import type { ReviewParams } from './routes/review.routes';
import type { SyncParams } from './routes/sync.routes';
import type { TaskParams } from './routes/task.routes';
import type { TransferParams } from './routes/transfer.routes';

export type TabName = 'Matrix' | 'Inbox' | 'Projects' | 'Crm' | 'Settings';
export type TabParams = Record<TabName, undefined>;

interface AllParams
  extends
    AccountParams,
    AboutParams,
    AssistantParams,
    CrmParams,
    DailyParams,
    InboxParams,
    PhoneParams,
    ProParams,
    ProjectParams,
    ReviewParams,
    SyncParams,
    TaskParams,
    TransferParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}

/** React Navigation takes a type alias here, not an interface. */
export type StackParams = { [Name in keyof AllParams]: AllParams[Name] };

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation is typed
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
