import type {Category} from '../../models/category';
import type {Coordinate} from '../../models/position';
import type {RecordLocation} from '../../models/recordLocation';
import type {ReferencePosition} from '../../models/referencePosition';
import type {Registration, RegistrationFilter} from '../../models/registration';
import type {DraftSource, StoredDraft} from '../../models/registrationDraft';
import {listCategories} from '../../services/database/repositories/categoryRepository';
import {listDrafts} from '../../services/database/repositories/draftRepository';
import {
  countRegistrations,
  findRegistration,
  listNearbyRegistrations,
  listRegistrations,
} from '../../services/database/repositories/registrationRepository';
import type {PageKey} from '../../services/database/sqlConditions';
import type {OpenedDraft} from '../../services/registrations/DraftService';
import {buildKeysetPaging, PAGE_SIZE} from './keysetPaging';
import {localApi, queryDatabase} from './localApi';

/** A `Registration` also holds facts about its photos, category and follow-up. */
const REGISTRATION_TAGS = [
  'registrations',
  'photos',
  'categories',
  'workOrders',
] as const;

type LimitedFilter = RegistrationFilter & {limit: number};

const registrationApi = localApi.injectEndpoints({
  endpoints: build => ({
    registration: build.query<Registration | null, string>({
      query: queryDatabase(findRegistration),
      providesTags: REGISTRATION_TAGS,
    }),
    registrations: build.query<Registration[], LimitedFilter>({
      query: queryDatabase((database, filter) =>
        listRegistrations(database, filter, filter),
      ),
      providesTags: REGISTRATION_TAGS,
    }),
    registrationPages: build.infiniteQuery<
      Registration[],
      RegistrationFilter,
      PageKey | null
    >({
      infiniteQueryOptions: buildKeysetPaging<Registration>(
        ({createdAt}) => createdAt,
      ),
      query: queryDatabase((database, {queryArg, pageParam}) =>
        listRegistrations(database, queryArg, {
          limit: PAGE_SIZE,
          after: pageParam,
        }),
      ),
      providesTags: REGISTRATION_TAGS,
    }),
    registrationCount: build.query<number, LimitedFilter>({
      query: queryDatabase((database, filter) =>
        countRegistrations(database, filter, filter.limit),
      ),
      providesTags: ['registrations'],
    }),
    nearbyRegistrations: build.query<Registration[], RecordLocation>({
      query: queryDatabase(listNearbyRegistrations),
      providesTags: REGISTRATION_TAGS,
    }),
    categories: build.query<Category[], void>({
      query: queryDatabase(listCategories),
      providesTags: ['categories'],
    }),
    drafts: build.query<StoredDraft[], void>({
      query: queryDatabase(listDrafts),
      providesTags: ['drafts'],
    }),
    /** Read once per `formKey`; after that, the form owns the values. */
    openedDraft: build.query<
      OpenedDraft | null,
      DraftSource & {formKey: string}
    >({
      query: source => services =>
        services.getUserServices().registrations.drafts.openDraft(source),
    }),
    typedReference: build.query<
      ReferencePosition[],
      {text: string; origin: Coordinate | null}
    >({
      query:
        ({text, origin}) =>
        services =>
          services.roads.network.resolveReference(text, origin),
      providesTags: ['roadData'],
    }),
  }),
});

export const {
  useCategoriesQuery,
  useDraftsQuery,
  useNearbyRegistrationsQuery,
  useOpenedDraftQuery,
  useRegistrationCountQuery,
  useRegistrationPagesInfiniteQuery,
  useRegistrationQuery,
  useRegistrationsQuery,
  useTypedReferenceQuery,
} = registrationApi;
