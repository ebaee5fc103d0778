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
components:
  schemas:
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
    Role:
      enum:
      - field_worker
      - supervisor
      - client
      - licence_admin
      type: string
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
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
