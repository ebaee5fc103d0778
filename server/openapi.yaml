openapi: 3.0.3
info:
  title: Vegmeter API
  version: 1.0.0
paths:
  /auth/login:
    post:
      operationId: logIn
      description: Issues a bearer token. It needs no licence.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/logout:
    post:
      operationId: logOut
      description: Revokes the token of this request.
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /categories:
    get:
      operationId: pullCategories
      parameters:
      - name: since
        in: query
        description: The cursor of the previous page. Omit it for the first pull.
        schema:
          type: string
      tags:
      - categories
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCategoryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: getHealth
      description: Checks the database. Redis is not checked, because the API works
        without it.
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /licence/check:
    post:
      operationId: checkLicence
      description: Answers 200 for every licence status, including a missing licence.
      tags:
      - licence
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Licence'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /maintenance-routes:
    get:
      operationId: pullMaintenanceRoutes
      parameters:
      - name: since
        in: query
        description: The cursor of the previous page. Omit it for the first pull.
        schema:
          type: string
      tags:
      - maintenance-routes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMaintenanceRouteList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /objects:
    get:
      operationId: pullObjects
      parameters:
      - name: since
        in: query
        description: The cursor of the previous page. Omit it for the first pull.
        schema:
          type: string
      tags:
      - objects
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRegistryObjectList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /photos:
    get:
      operationId: pullPhotos
      parameters:
      - name: since
        in: query
        description: The cursor of the previous page. Omit it for the first pull.
        schema:
          type: string
      tags:
      - photos
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPhotoList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: uploadPhoto
      description: Stores a photo. A repeated `id` answers 200 with the stored photo.
      tags:
      - photos
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /photos/{id}/image:
    get:
      operationId: getPhotoImage
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /photos/{id}/thumbnail:
    get:
      operationId: getPhotoThumbnail
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /projects:
    get:
      operationId: pullProjects
      parameters:
      - name: since
        in: query
        description: The cursor of the previous page. Omit it for the first pull.
        schema:
          type: string
      tags:
      - projects
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedProjectList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /registrations:
    get:
      operationId: pullRegistrations
      parameters:
      - name: since
        in: query
        description: The cursor of the previous page. Omit it for the first pull.
        schema:
          type: string
      tags:
      - registrations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRegistrationList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /roaddata/areas:
    get:
      operationId: listRoadAreas
      tags:
      - roaddata
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/RoadArea'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /roaddata/areas/{code}/segments:
    get:
      operationId: getSegmentPage
      description: A replaced version is served for 7 more days, then gives 410 `version_gone`.
      parameters:
      - in: path
        name: code
        schema:
          type: integer
        required: true
      - in: query
        name: page
        schema:
          type: integer
          minimum: 1
          default: 1
      - in: query
        name: version
        schema:
          type: string
          minLength: 1
        description: Defaults to the active version.
      tags:
      - roaddata
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SegmentPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /roaddata/areas/{code}/tiles:
    get:
      operationId: getOverviewPage
      description: The county's tiles up to zoom 10 in both themes, versioned like
        its segment pages.
      parameters:
      - in: path
        name: code
        schema:
          type: integer
        required: true
      - in: query
        name: page
        schema:
          type: integer
          minimum: 1
          default: 1
      - in: query
        name: version
        schema:
          type: string
          minLength: 1
        description: Defaults to the active version.
      tags:
      - roaddata
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OverviewPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /route:
    get:
      operationId: findRoute
      description: Gives 404 with `no_route`, `origin_off_network` or `destination_off_network`.
      parameters:
      - in: query
        name: fromLat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: fromLon
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      - in: query
        name: toLat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: toLon
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      tags:
      - route
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Route'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /search:
    get:
      operationId: searchDestinations
      description: Finds road references, road names, objects and projects.
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: lon
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: q
        schema:
          type: string
          maxLength: 200
        required: true
      tags:
      - search
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchResponse'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sync/outbox:
    post:
      operationId: sendOutboxItem
      description: Applies one change. `create` and `update` are both upserts, and
        a repeat is harmless.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OutboxItemRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Acknowledgement'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tiles/{theme}/{zoom}/{x}/{y}.png:
    get:
      operationId: getTile
      description: A 512 px Web Mercator tile. It shows only open data, so it needs
        no token.
      parameters:
      - in: path
        name: theme
        schema:
          type: string
          enum:
          - dark
          - light
        required: true
      - in: path
        name: x
        schema:
          type: integer
        required: true
      - in: path
        name: y
        schema:
          type: integer
        required: true
      - in: path
        name: zoom
        schema:
          type: integer
        required: true
      tags:
      - tiles
      security:
      - {}
      responses:
        '200':
          content:
            image/png:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tracks:
    get:
      operationId: pullTracks
      parameters:
      - name: since
        in: query
        description: The cursor of the previous page. Omit it for the first pull.
        schema:
          type: string
      tags:
      - tracks
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTrackList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: uploadTrackBatch
      description: Stores a track and a batch of its points. Batches can repeat and
        arrive in any order.
      tags:
      - tracks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TrackBatchRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Track'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tracks/{id}:
    get:
      operationId: getTrackDetail
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tracks
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TrackDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /workorders:
    get:
      operationId: pullWorkOrders
      parameters:
      - name: since
        in: query
        description: The cursor of the previous page. Omit it for the first pull.
        schema:
          type: string
      tags:
      - workorders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedWorkOrderList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    Acknowledgement:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The item's `entityId`.
        updatedAt:
          type: string
          format: date-time
      required:
      - id
      - updatedAt
    Bounds:
      type: object
      properties:
        minLat:
          type: number
          format: double
        minLon:
          type: number
          format: double
        maxLat:
          type: number
          format: double
        maxLon:
          type: number
          format: double
      required:
      - maxLat
      - maxLon
      - minLat
      - minLon
    Category:
      type: object
      description: The response fields of a ChangeTrackedModel.
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        key:
          type: string
        type:
          $ref: '#/components/schemas/RegistrationType'
        nameEn:
          type: string
        nameNb:
          type: string
        sortOrder:
          type: integer
      required:
      - deleted
      - id
      - key
      - nameEn
      - nameNb
      - sortOrder
      - type
      - updatedAt
    DirectionRule:
      enum:
      - each
      - either
      type: string
    Error:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - detail
    FollowUp:
      type: object
      properties:
        workOrderId:
          type: string
          format: uuid
        title:
          type: string
        resolvedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - resolvedAt
      - title
      - workOrderId
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    Licence:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/LicenceStatus'
        validUntil:
          type: string
          format: date-time
          nullable: true
        lastCheckedAt:
          type: string
          format: date-time
        reason:
          type: string
      required:
      - lastCheckedAt
      - reason
      - status
      - userId
      - validUntil
    LicenceStatus:
      enum:
      - active
      - expired
      - revoked
      - missing
      type: string
    LoginRequest:
      type: object
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 1024
        deviceName:
          type: string
          maxLength: 120
      required:
      - email
      - password
    MaintenanceRoute:
      type: object
      description: The response fields of a ChangeTrackedModel.
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        projectId:
          type: string
          format: uuid
        name:
          type: string
        activity:
          $ref: '#/components/schemas/TrackActivity'
        directionRule:
          $ref: '#/components/schemas/DirectionRule'
        ranges:
          type: array
          items:
            $ref: '#/components/schemas/RouteRange'
        tunnels:
          type: array
          items:
            $ref: '#/components/schemas/RouteTunnel'
      required:
      - activity
      - deleted
      - directionRule
      - id
      - name
      - projectId
      - ranges
      - tunnels
      - updatedAt
    Municipality:
      type: object
      properties:
        number:
          type: integer
        name:
          type: string
      required:
      - name
      - number
    OutOfRange:
      type: object
      properties:
        requestedMetre:
          type: integer
        fromMetre:
          type: integer
        toMetre:
          type: integer
      required:
      - fromMetre
      - requestedMetre
      - toMetre
    OutboxItemRequest:
      oneOf:
      - $ref: '#/components/schemas/ProjectOutboxItemRequest'
      - $ref: '#/components/schemas/RegistrationOutboxItemRequest'
      - $ref: '#/components/schemas/PhotoOutboxItemRequest'
      - $ref: '#/components/schemas/TrackOutboxItemRequest'
      - $ref: '#/components/schemas/WorkOrderOutboxItemRequest'
      discriminator:
        propertyName: entity
        mapping:
          project: '#/components/schemas/ProjectOutboxItemRequest'
          registration: '#/components/schemas/RegistrationOutboxItemRequest'
          photo: '#/components/schemas/PhotoOutboxItemRequest'
          track: '#/components/schemas/TrackOutboxItemRequest'
          workOrder: '#/components/schemas/WorkOrderOutboxItemRequest'
    OutboxOperation:
      enum:
      - create
      - update
      - delete
      type: string
    OverviewPage:
      type: object
      properties:
        page:
          type: integer
        pageCount:
          type: integer
        tiles:
          type: array
          items:
            $ref: '#/components/schemas/OverviewTile'
      required:
      - page
      - pageCount
      - tiles
    OverviewTile:
      type: object
      properties:
        theme:
          $ref: '#/components/schemas/ThemeEnum'
        zoom:
          type: integer
        x:
          type: integer
        y:
          type: integer
        png:
          type: string
          description: Base64.
      required:
      - png
      - theme
      - x
      - y
      - zoom
    PaginatedCategoryList:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Category'
        removedIds:
          type: array
          items:
            type: string
            format: uuid
          description: Records that the user may no longer see. Delete any copy.
        cursor:
          type: string
        hasMore:
          type: boolean
      required:
      - items
      - removedIds
      - cursor
      - hasMore
    PaginatedMaintenanceRouteList:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/MaintenanceRoute'
        removedIds:
          type: array
          items:
            type: string
            format: uuid
          description: Records that the user may no longer see. Delete any copy.
        cursor:
          type: string
        hasMore:
          type: boolean
      required:
      - items
      - removedIds
      - cursor
      - hasMore
    PaginatedPhotoList:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        removedIds:
          type: array
          items:
            type: string
            format: uuid
          description: Records that the user may no longer see. Delete any copy.
        cursor:
          type: string
        hasMore:
          type: boolean
      required:
      - items
      - removedIds
      - cursor
      - hasMore
    PaginatedProjectList:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Project'
        removedIds:
          type: array
          items:
            type: string
            format: uuid
          description: Records that the user may no longer see. Delete any copy.
        cursor:
          type: string
        hasMore:
          type: boolean
      required:
      - items
      - removedIds
      - cursor
      - hasMore
    PaginatedRegistrationList:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Registration'
        removedIds:
          type: array
          items:
            type: string
            format: uuid
          description: Records that the user may no longer see. Delete any copy.
        cursor:
          type: string
        hasMore:
          type: boolean
      required:
      - items
      - removedIds
      - cursor
      - hasMore
    PaginatedRegistryObjectList:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/RegistryObject'
        removedIds:
          type: array
          items:
            type: string
            format: uuid
          description: Records that the user may no longer see. Delete any copy.
        cursor:
          type: string
        hasMore:
          type: boolean
      required:
      - items
      - removedIds
      - cursor
      - hasMore
    PaginatedTrackList:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Track'
        removedIds:
          type: array
          items:
            type: string
            format: uuid
          description: Records that the user may no longer see. Delete any copy.
        cursor:
          type: string
        hasMore:
          type: boolean
      required:
      - items
      - removedIds
      - cursor
      - hasMore
    PaginatedWorkOrderList:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/WorkOrder'
        removedIds:
          type: array
          items:
            type: string
            format: uuid
          description: Records that the user may no longer see. Delete any copy.
        cursor:
          type: string
        hasMore:
          type: boolean
      required:
      - items
      - removedIds
      - cursor
      - hasMore
    PartType:
      enum:
      - KD
      - SD
      type: string
    Photo:
      type: object
      description: The response fields of an AuthoredModel. Use it with `select_related("created_by")`.
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        createdBy:
          type: string
          format: uuid
        createdByName:
          type: string
        createdAt:
          type: string
          format: date-time
        registrationId:
          type: string
          format: uuid
          nullable: true
        projectId:
          type: string
          format: uuid
          nullable: true
        remoteKey:
          type: string
        width:
          type: integer
        height:
          type: integer
        stampText:
          type: string
        takenAt:
          type: string
          format: date-time
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
      required:
      - createdAt
      - createdBy
      - createdByName
      - deleted
      - height
      - id
      - lat
      - lon
      - projectId
      - registrationId
      - remoteKey
      - stampText
      - takenAt
      - updatedAt
      - width
    PhotoOutboxItemRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The idempotency key.
        entityId:
          type: string
          format: uuid
        op:
          $ref: '#/components/schemas/OutboxOperation'
        entity:
          type: string
          minLength: 1
        payload:
          $ref: '#/components/schemas/PhotoPayloadRequest'
      required:
      - entity
      - entityId
      - id
      - op
      - payload
    PhotoPayloadRequest:
      type: object
      description: The only fields of a photo that can change after its upload.
      properties:
        registrationId:
          type: string
          format: uuid
          nullable: true
        projectId:
          type: string
          format: uuid
          nullable: true
      required:
      - projectId
      - registrationId
    PhotoUploadRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        file:
          type: string
          format: binary
        registrationId:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        stampText:
          type: string
          minLength: 1
          maxLength: 300
        takenAt:
          type: string
          format: date-time
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - file
      - id
      - takenAt
    Project:
      type: object
      description: The response fields of an AuthoredModel. Use it with `select_related("created_by")`.
      properties:
        name:
          type: string
          maxLength: 80
        centerLat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        centerLon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        radiusM:
          type: integer
          maximum: 50000
          minimum: 50
        createdAt:
          type: string
          format: date-time
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        createdBy:
          type: string
          format: uuid
        createdByName:
          type: string
        orgId:
          type: string
          format: uuid
      required:
      - centerLat
      - centerLon
      - createdAt
      - createdBy
      - createdByName
      - deleted
      - id
      - name
      - orgId
      - radiusM
      - updatedAt
    ProjectOutboxItemRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The idempotency key.
        entityId:
          type: string
          format: uuid
        op:
          $ref: '#/components/schemas/OutboxOperation'
        entity:
          type: string
          minLength: 1
        payload:
          $ref: '#/components/schemas/ProjectPayloadRequest'
      required:
      - entity
      - entityId
      - id
      - op
      - payload
    ProjectPayloadRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        centerLat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        centerLon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        radiusM:
          type: integer
          maximum: 50000
          minimum: 50
        createdAt:
          type: string
          format: date-time
      required:
      - centerLat
      - centerLon
      - createdAt
      - name
      - radiusM
    Registration:
      type: object
      description: The response fields of an AuthoredModel. Use it with `select_related("created_by")`.
      properties:
        projectId:
          type: string
          format: uuid
          nullable: true
        objectId:
          type: string
          format: uuid
          nullable: true
        workOrderId:
          type: string
          format: uuid
          nullable: true
        type:
          $ref: '#/components/schemas/RegistrationType'
        category:
          type: string
          description: A category's `key`.
          maxLength: 80
        comment:
          type: string
          maxLength: 2000
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        accuracyM:
          type: number
          format: double
          minimum: 0
          nullable: true
        roadRef:
          allOf:
          - $ref: '#/components/schemas/RoadReference'
          nullable: true
        createdAt:
          type: string
          format: date-time
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        createdBy:
          type: string
          format: uuid
        createdByName:
          type: string
        followUp:
          allOf:
          - $ref: '#/components/schemas/FollowUp'
          nullable: true
      required:
      - accuracyM
      - category
      - comment
      - createdAt
      - createdBy
      - createdByName
      - deleted
      - followUp
      - id
      - lat
      - lon
      - objectId
      - projectId
      - roadRef
      - type
      - updatedAt
      - workOrderId
    RegistrationOutboxItemRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The idempotency key.
        entityId:
          type: string
          format: uuid
        op:
          $ref: '#/components/schemas/OutboxOperation'
        entity:
          type: string
          minLength: 1
        payload:
          $ref: '#/components/schemas/RegistrationPayloadRequest'
      required:
      - entity
      - entityId
      - id
      - op
      - payload
    RegistrationPayloadRequest:
      type: object
      properties:
        projectId:
          type: string
          format: uuid
          nullable: true
        objectId:
          type: string
          format: uuid
          nullable: true
        workOrderId:
          type: string
          format: uuid
          nullable: true
        type:
          $ref: '#/components/schemas/RegistrationType'
        category:
          type: string
          description: A category's `key`.
          maxLength: 80
        comment:
          type: string
          maxLength: 2000
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        accuracyM:
          type: number
          format: double
          minimum: 0
          nullable: true
        roadRef:
          allOf:
          - $ref: '#/components/schemas/RoadReferenceRequest'
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - accuracyM
      - category
      - comment
      - createdAt
      - lat
      - lon
      - objectId
      - projectId
      - roadRef
      - type
      - workOrderId
    RegistrationType:
      enum:
      - condition
      - damage
      - deviation
      - work_performed
      type: string
    RegistryObject:
      type: object
      description: The response fields of a ChangeTrackedModel.
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        orgId:
          type: string
          format: uuid
        kind:
          type: string
          description: The key of a known kind, or else free text.
        name:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        roadRef:
          type: string
          nullable: true
          readOnly: true
          description: A label or a range.
        externalId:
          type: string
          description: The id in NVDB or the imported file, or empty.
        attributes:
          type: object
          additionalProperties:
            type: string
        lastWorkAt:
          type: string
          format: date-time
          nullable: true
      required:
      - attributes
      - deleted
      - externalId
      - id
      - kind
      - lastWorkAt
      - lat
      - lon
      - name
      - orgId
      - roadRef
      - updatedAt
    RoadArea:
      type: object
      properties:
        areaCode:
          type: string
        name:
          type: string
        version:
          type: string
        publishedAt:
          type: string
          format: date-time
        sizeBytes:
          type: integer
          description: Gzipped segment pages and overview tiles.
        tileSizeBytes:
          type: integer
        segmentCount:
          type: integer
        pageCount:
          type: integer
        bounds:
          $ref: '#/components/schemas/Bounds'
        coverage:
          type: array
          items:
            type: string
            description: Encoded polyline with precision 6.
          description: Closed rings that together contain the county's roads.
        municipalities:
          type: array
          items:
            $ref: '#/components/schemas/Municipality'
          readOnly: true
      required:
      - areaCode
      - bounds
      - coverage
      - municipalities
      - name
      - pageCount
      - publishedAt
      - segmentCount
      - sizeBytes
      - tileSizeBytes
      - version
    RoadCategory:
      enum:
      - E
      - R
      - F
      - K
      - P
      - S
      type: string
    RoadPart:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/PartType'
        number:
          type: integer
        anchorMetre:
          type: integer
      required:
      - anchorMetre
      - number
      - type
    RoadPartRequest:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/PartType'
        number:
          type: integer
        anchorMetre:
          type: integer
      required:
      - anchorMetre
      - number
      - type
    RoadReference:
      type: object
      properties:
        label:
          type: string
          maxLength: 80
        municipality:
          type: integer
          minimum: 0
          nullable: true
        roadCategory:
          $ref: '#/components/schemas/RoadCategory'
        roadNumber:
          type: integer
          minimum: 0
        section:
          type: integer
          minimum: 0
        subsection:
          type: integer
          minimum: 0
        part:
          allOf:
          - $ref: '#/components/schemas/RoadPart'
          nullable: true
        metre:
          type: integer
        roadName:
          type: string
          maxLength: 200
        distanceM:
          type: number
          format: double
          minimum: 0
        dataVersion:
          type: string
          maxLength: 64
      required:
      - dataVersion
      - distanceM
      - label
      - metre
      - municipality
      - part
      - roadCategory
      - roadName
      - roadNumber
      - section
      - subsection
    RoadReferenceRequest:
      type: object
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 80
        municipality:
          type: integer
          minimum: 0
          nullable: true
        roadCategory:
          $ref: '#/components/schemas/RoadCategory'
        roadNumber:
          type: integer
          minimum: 0
        section:
          type: integer
          minimum: 0
        subsection:
          type: integer
          minimum: 0
        part:
          allOf:
          - $ref: '#/components/schemas/RoadPartRequest'
          nullable: true
        metre:
          type: integer
        roadName:
          type: string
          maxLength: 200
        distanceM:
          type: number
          format: double
          minimum: 0
        dataVersion:
          type: string
          maxLength: 64
      required:
      - dataVersion
      - distanceM
      - label
      - metre
      - municipality
      - part
      - roadCategory
      - roadName
      - roadNumber
      - section
      - subsection
    RoadSegment:
      type: object
      properties:
        id:
          type: string
        roadCategory:
          $ref: '#/components/schemas/RoadCategory'
        roadNumber:
          type: integer
        section:
          type: integer
        subsection:
          type: integer
        part:
          allOf:
          - $ref: '#/components/schemas/RoadPart'
          nullable: true
        fromMetre:
          type: number
          format: double
          description: The metre at the first vertex.
        toMetre:
          type: number
          format: double
        municipality:
          type: integer
        roadName:
          type: string
        trafficGroup:
          $ref: '#/components/schemas/TrafficGroup'
        isTunnel:
          type: boolean
        geometry:
          type: string
          description: Encoded polyline with precision 6.
      required:
      - fromMetre
      - geometry
      - id
      - isTunnel
      - municipality
      - part
      - roadCategory
      - roadName
      - roadNumber
      - section
      - subsection
      - toMetre
      - trafficGroup
    Role:
      enum:
      - field_worker
      - supervisor
      - client
      - licence_admin
      type: string
    Route:
      type: object
      properties:
        distanceM:
          type: integer
        durationS:
          type: integer
          description: Estimated from the road categories.
        hasFerry:
          type: boolean
        geometry:
          type: string
          description: Encoded polyline with precision 6.
      required:
      - distanceM
      - durationS
      - geometry
      - hasFerry
    RouteRange:
      type: object
      properties:
        stretchLabel:
          type: string
        fromMetre:
          type: integer
        toMetre:
          type: integer
          description: Lower than fromMetre against the metres.
        startM:
          type: integer
          description: The distance from the start of the route.
        isOneWay:
          type: boolean
        isJunction:
          type: boolean
        path:
          type: string
          description: An encoded polyline from fromMetre to toMetre.
      required:
      - fromMetre
      - isJunction
      - isOneWay
      - path
      - startM
      - stretchLabel
      - toMetre
    RouteTunnel:
      type: object
      properties:
        startM:
          type: integer
        endM:
          type: integer
      required:
      - endM
      - startM
    SearchResponse:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SearchResult'
      required:
      - results
    SearchResult:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/SearchResultKind'
        label:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        id:
          type: string
          format: uuid
          nullable: true
          description: Set for an object or a project.
        detail:
          type: string
        municipality:
          type: integer
          nullable: true
        municipalityName:
          type: string
        distanceM:
          type: integer
          nullable: true
        outOfRange:
          allOf:
          - $ref: '#/components/schemas/OutOfRange'
          nullable: true
          description: When set, the label and position are the nearest valid metre's.
      required:
      - detail
      - distanceM
      - id
      - kind
      - label
      - lat
      - lon
      - municipality
      - municipalityName
      - outOfRange
    SearchResultKind:
      enum:
      - reference
      - road
      - roadName
      - object
      - project
      type: string
    SegmentPage:
      type: object
      properties:
        areaCode:
          type: string
        version:
          type: string
        page:
          type: integer
        pageCount:
          type: integer
        segments:
          type: array
          items:
            $ref: '#/components/schemas/RoadSegment'
      required:
      - areaCode
      - page
      - pageCount
      - segments
      - version
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    ThemeEnum:
      enum:
      - light
      - dark
      type: string
    Track:
      type: object
      description: The response fields of an AuthoredModel. Use it with `select_related("created_by")`.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 80
        activity:
          $ref: '#/components/schemas/TrackActivity'
        vehicleName:
          type: string
          maxLength: 80
        projectId:
          type: string
          format: uuid
          nullable: true
        workOrderId:
          type: string
          format: uuid
          nullable: true
        maintenanceRouteId:
          type: string
          format: uuid
          nullable: true
        startedAt:
          type: string
          format: date-time
        stoppedAt:
          type: string
          format: date-time
          nullable: true
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        createdBy:
          type: string
          format: uuid
        createdByName:
          type: string
        createdAt:
          type: string
          format: date-time
        state:
          $ref: '#/components/schemas/TrackState'
        pointCount:
          type: integer
          description: Also the lowest `seq` that is missing.
        distanceM:
          type: number
          format: double
          description: Includes `gapDistanceM`.
        gapCount:
          type: integer
        gapDistanceM:
          type: number
          format: double
        maxSpeedMps:
          type: number
          format: double
        lastPointAt:
          type: string
          format: date-time
          nullable: true
      required:
      - activity
      - createdAt
      - createdBy
      - createdByName
      - deleted
      - distanceM
      - gapCount
      - gapDistanceM
      - id
      - lastPointAt
      - maintenanceRouteId
      - maxSpeedMps
      - name
      - pointCount
      - projectId
      - startedAt
      - state
      - stoppedAt
      - updatedAt
      - vehicleName
      - workOrderId
    TrackActivity:
      enum:
      - ploughing
      - salting
      - sanding
      - inspection
      - mowing
      - sweeping
      - transport
      - other
      type: string
    TrackBatchRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 80
        activity:
          $ref: '#/components/schemas/TrackActivity'
        vehicleName:
          type: string
          maxLength: 80
        projectId:
          type: string
          format: uuid
          nullable: true
        workOrderId:
          type: string
          format: uuid
          nullable: true
        maintenanceRouteId:
          type: string
          format: uuid
          nullable: true
        startedAt:
          type: string
          format: date-time
        stoppedAt:
          type: string
          format: date-time
          nullable: true
        finalPointCount:
          type: integer
          maximum: 500000
          minimum: 0
          nullable: true
          description: The number of points in the stopped track. Null while it records.
        roadDataVersions:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 64
          maxItems: 1000
        points:
          type: array
          items:
            $ref: '#/components/schemas/TrackPointRequest'
      required:
      - activity
      - finalPointCount
      - id
      - maintenanceRouteId
      - name
      - points
      - projectId
      - roadDataVersions
      - startedAt
      - stoppedAt
      - vehicleName
      - workOrderId
    TrackDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        legs:
          type: array
          items:
            $ref: '#/components/schemas/TrackLeg'
        ranges:
          type: array
          items:
            $ref: '#/components/schemas/TrackRange'
        speedsMps:
          type: array
          items:
            type: number
            format: double
            nullable: true
          readOnly: true
          description: The mean speed per equal interval of the duration; null without
            points.
      required:
      - id
      - legs
      - ranges
      - speedsMps
    TrackLeg:
      type: object
      properties:
        firstSeq:
          type: integer
        isGap:
          type: boolean
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
        distanceM:
          type: number
          format: double
        path:
          type: string
          description: An encoded polyline of precision 6.
      required:
      - distanceM
      - endedAt
      - firstSeq
      - isGap
      - path
      - startedAt
    TrackOutboxItemRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The idempotency key.
        entityId:
          type: string
          format: uuid
        op:
          $ref: '#/components/schemas/OutboxOperation'
        entity:
          type: string
          minLength: 1
        payload:
          $ref: '#/components/schemas/TrackPayloadRequest'
      required:
      - entity
      - entityId
      - id
      - op
      - payload
    TrackPayloadRequest:
      type: object
      description: The only field of a track that can change after its first batch.
      properties:
        projectId:
          type: string
          format: uuid
          nullable: true
      required:
      - projectId
    TrackPointRequest:
      type: object
      properties:
        seq:
          type: integer
          maximum: 499999
          minimum: 0
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        accuracyM:
          type: number
          format: double
          minimum: 0
        speedMps:
          type: number
          format: double
          maximum: 1000
          minimum: 0
          nullable: true
        recordedAt:
          type: string
          format: date-time
        roadRef:
          type: string
          nullable: true
          minLength: 1
          maxLength: 80
      required:
      - accuracyM
      - lat
      - lon
      - recordedAt
      - roadRef
      - seq
      - speedMps
    TrackRange:
      type: object
      properties:
        firstSeq:
          type: integer
        lastSeq:
          type: integer
        stretchLabel:
          type: string
          description: A label without its metre.
        fromMetre:
          type: integer
        toMetre:
          type: integer
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
        isConnected:
          type: boolean
      required:
      - endedAt
      - firstSeq
      - fromMetre
      - isConnected
      - lastSeq
      - startedAt
      - stretchLabel
      - toMetre
    TrackState:
      enum:
      - recording
      - interrupted
      - stopped
      - synced
      type: string
    TrafficGroup:
      enum:
      - K
      - G
      type: string
    TransitionType:
      enum:
      - start
      - complete
      - reopen
      type: string
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        displayName:
          type: string
        orgId:
          type: string
          format: uuid
        orgName:
          type: string
        role:
          $ref: '#/components/schemas/Role'
      required:
      - displayName
      - email
      - id
      - orgId
      - orgName
      - role
    WorkOrder:
      type: object
      description: The response fields of an AuthoredModel. Use it with `select_related("created_by")`.
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        createdBy:
          type: string
          format: uuid
        createdByName:
          type: string
        createdAt:
          type: string
          format: date-time
        orgId:
          type: string
          format: uuid
        title:
          type: string
        description:
          type: string
        dueDate:
          type: string
          format: date
          nullable: true
        status:
          $ref: '#/components/schemas/WorkOrderStatus'
        projectId:
          type: string
          format: uuid
          nullable: true
        assigneeId:
          type: string
          format: uuid
        assigneeName:
          type: string
        assignedAt:
          type: string
          format: date-time
        objectIds:
          type: array
          items:
            type: string
            format: uuid
        startedAt:
          type: string
          format: date-time
          nullable: true
        completedAt:
          type: string
          format: date-time
          nullable: true
        completionComment:
          type: string
        completionConflictAt:
          type: string
          format: date-time
          nullable: true
          description: When added objects kept a completed order in progress.
      required:
      - assignedAt
      - assigneeId
      - assigneeName
      - completedAt
      - completionComment
      - completionConflictAt
      - createdAt
      - createdBy
      - createdByName
      - deleted
      - description
      - dueDate
      - id
      - objectIds
      - orgId
      - projectId
      - startedAt
      - status
      - title
      - updatedAt
    WorkOrderOutboxItemRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The idempotency key.
        entityId:
          type: string
          format: uuid
        op:
          $ref: '#/components/schemas/OutboxOperation'
        entity:
          type: string
          minLength: 1
        payload:
          $ref: '#/components/schemas/WorkOrderTransitionRequest'
      required:
      - entity
      - entityId
      - id
      - op
      - payload
    WorkOrderStatus:
      enum:
      - assigned
      - in_progress
      - completed
      type: string
    WorkOrderTransitionRequest:
      type: object
      properties:
        transition:
          $ref: '#/components/schemas/TransitionType'
        occurredAt:
          type: string
          format: date-time
        comment:
          type: string
          description: 'For `complete`: why objects are left open.'
          maxLength: 2000
        knownObjectIds:
          type: array
          items:
            type: string
            format: uuid
          description: 'For `complete`: the order''s `objectIds` as the phone knew
            them.'
          maxItems: 5000
      required:
      - occurredAt
      - transition
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
