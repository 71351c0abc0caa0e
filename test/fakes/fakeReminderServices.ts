import type {
  QuickActionId,
  QuickActions,
  ReminderLabels,
  ReminderRequest,
  ReminderResponse,
  ReminderScheduler,
} from '@Services/Reminders/reminderServices';
import type { ReminderPermission } from '@Types/reminders';

/** Holds a value until there is a listener, as the system does for the tap that launches the app. */
class LaunchEmitter<Value> {
  private listener: ((value: Value) => void) | null = null;
  private readonly bufferedValues: Value[] = [];

  subscribe(listener: (value: Value) => void): () => void {
    this.listener = listener;
    this.bufferedValues.splice(0).forEach((value) => listener(value));
    return () => (this.listener = null);
  }

  emit(value: Value): void {
    if (this.listener) {
      this.listener(value);
    } else {
      this.bufferedValues.push(value);
    }
  }
}

class FakeReminderScheduler extends LaunchEmitter<ReminderResponse> implements ReminderScheduler {
  maxNotificationCount = 60;
  permission: ReminderPermission = 'granted';
  /** What `permission` becomes when the prompt is shown. */
  promptResult: ReminderPermission = 'granted';
  pendingRequests: readonly ReminderRequest[] = [];
  deliveredIds: string[] = [];
  private deliveryCount = 0;

  setLabels = jest.fn(async (_labels: ReminderLabels) => undefined);
  getPermission = jest.fn(async () => this.permission);
  openSettings = jest.fn(async (_page: string) => undefined);
  listDueIds = async () => [...this.deliveredIds];

  requestPermission = jest.fn(async () => {
    this.permission = this.promptResult;
  });

  schedule = jest.fn(async (requests: readonly ReminderRequest[]) => {
    this.pendingRequests = requests;
  });

  cancelAll = jest.fn(async () => {
    this.pendingRequests = [];
    this.deliveredIds = [];
  });

  async dismiss(ids: readonly string[]): Promise<void> {
    this.deliveredIds = this.deliveredIds.filter((id) => !ids.includes(id));
  }

  /** Delivers the earliest pending notification, and returns the response for `action` on it. */
  deliverNext(action: ReminderResponse['action'] = 'open'): ReminderResponse {
    const [request, ...laterRequests] = this.pendingRequests;
    if (!request) throw new Error('pendingRequests is empty');
    this.pendingRequests = laterRequests;
    this.deliveredIds.push(request.id);
    const responseId = String(++this.deliveryCount);
    return { responseId, notificationId: request.id, action, opensApp: true };
  }
}

class FakeQuickActions extends LaunchEmitter<QuickActionId> implements QuickActions {
  setTitles = jest.fn(async (_titles: Record<QuickActionId, string>) => undefined);
}

export function createFakeReminderServices() {
  return { reminderScheduler: new FakeReminderScheduler(), quickActions: new FakeQuickActions() };
}
