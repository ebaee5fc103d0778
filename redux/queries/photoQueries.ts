import type {CapturedPhoto, Photo, PhotoVariant} from '../../models/photo';
import type {Registration} from '../../models/registration';
import {
  findPhoto,
  listProjectPhotos,
  listRegistrationPhotos,
} from '../../services/database/repositories/photoRepository';
import type {PageKey} from '../../services/database/sqlConditions';
import {buildKeysetPaging, PAGE_SIZE} from './keysetPaging';
import {localApi, queryDatabase} from './localApi';

const photoApi = localApi.injectEndpoints({
  endpoints: build => ({
    photo: build.query<Photo | null, string>({
      query: queryDatabase(findPhoto),
      providesTags: ['photos'],
    }),
    registrationPhotos: build.query<Photo[], string>({
      query: queryDatabase(listRegistrationPhotos),
      providesTags: ['photos'],
    }),
    projectPhotoPages: build.infiniteQuery<
      Photo[],
      string | null,
      PageKey | null
    >({
      infiniteQueryOptions: buildKeysetPaging<Photo>(({takenAt}) => takenAt),
      query: queryDatabase((database, {queryArg, pageParam}) =>
        listProjectPhotos(database, queryArg, {
          limit: PAGE_SIZE,
          after: pageParam,
        }),
      ),
      providesTags: ['photos', 'projects'],
    }),
    attachTargets: build.query<Registration[], CapturedPhoto>({
      query: photo => services =>
        services
          .getUserServices()
          .registrations.photos.listAttachTargets(photo),
      providesTags: ['registrations'],
    }),
    photoUri: build.query<string, {photoId: string; variant: PhotoVariant}>({
      query:
        ({photoId, variant}) =>
        services =>
          services
            .getUserServices()
            .registrations.photoFiles.loadUri(photoId, variant),
    }),
  }),
});

export const {
  useAttachTargetsQuery,
  usePhotoQuery,
  usePhotoUriQuery,
  useProjectPhotoPagesInfiniteQuery,
  useRegistrationPhotosQuery,
} = photoApi;
