import type {User} from '../../services/api/types';
import type {RecordKind} from './recordKinds';
import type {SimulatedPhone} from './SimulatedPhone';

/** What users have done to one record, kept apart from the phones and the server. */
export class ExpectedRecord {
  /** A photo's registration, whose deletion also deletes the photo. */
  parent?: ExpectedRecord;
  /** False when the value also depends on rules that the simulation does not model. */
  isValuePredictable = true;
  isDeletedInPortal = false;
  readonly deletingPhones = new Set<SimulatedPhone>();
  private readonly lastValueByPhone = new Map<SimulatedPhone, unknown>();

  constructor(
    readonly kind: RecordKind,
    readonly id: string,
    readonly author: User,
    private readonly initialValue: unknown,
  ) {}

  get isDeleted(): boolean {
    return (
      this.isDeletedInPortal ||
      this.deletingPhones.size > 0 ||
      !!this.parent?.isDeleted
    );
  }

  setValue(phone: SimulatedPhone, value: unknown): void {
    this.lastValueByPhone.set(phone, value);
  }

  /** The later arrival wins, so the last edit of any phone can be the final value. */
  allowsValue(value: unknown): boolean {
    const editedValues = [...this.lastValueByPhone.values()];
    const possibleValues =
      editedValues.length > 0 ? editedValues : [this.initialValue];
    return !this.isValuePredictable || possibleValues.includes(value);
  }
}
