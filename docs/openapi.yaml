openapi: 3.1.0
info:
  title: Stublight API
  version: '1'
components:
  securitySchemes:
    session:
      type: http
      scheme: bearer
  schemas: {}
paths:
  /health:
    get:
      summary: Check that the process is running
      security: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  status:
                    type: string
                    enum:
                      - ok
                required:
                  - status
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /ready:
    get:
      summary: Check that PostgreSQL answers and that files can be written
      security: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  status:
                    type: string
                    enum:
                      - ok
                required:
                  - status
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /capabilities:
    get:
      summary: List the optional services that are configured
      security: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  music:
                    type: boolean
                  weather:
                    type: boolean
                  languageModel:
                    type: boolean
                  modelDisclosure:
                    type: object
                    properties:
                      providerName:
                        type: string
                      tasks:
                        type: array
                        items:
                          type: string
                          enum:
                            - descriptions
                            - scans
                            - questions
                            - bios
                    required:
                      - providerName
                      - tasks
                    additionalProperties: false
                  appleSignIn:
                    type: boolean
                  googleSignIn:
                    type: boolean
                  purchases:
                    type: boolean
                required:
                  - music
                  - weather
                  - languageModel
                  - appleSignIn
                  - googleSignIn
                  - purchases
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /auth/email/code:
    post:
      summary: Email a one-time sign-in code
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                email:
                  type: string
                  maxLength: 254
              required:
                - email
      security: []
      responses:
        2XX:
          description: Default Response
          content:
            application/json:
              schema: {}
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /auth/email/verify:
    post:
      summary: Exchange an emailed code for a session
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                email:
                  type: string
                  maxLength: 254
                code:
                  type: string
                  minLength: 6
                  maxLength: 6
                  pattern: ^\d+$
                deviceName:
                  default: ''
                  type: string
                  maxLength: 200
              required:
                - email
                - code
      security: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  token:
                    type: string
                  account:
                    type: object
                    properties:
                      id:
                        type: string
                        format: uuid
                        pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                      email:
                        type:
                          - string
                          - 'null'
                      createdAt:
                        type: integer
                        minimum: -9007199254740991
                        maximum: 9007199254740991
                      premium:
                        type: boolean
                      musicLinked:
                        type: boolean
                    required:
                      - id
                      - email
                      - createdAt
                      - premium
                      - musicLinked
                    additionalProperties: false
                required:
                  - token
                  - account
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /auth/platform:
    post:
      summary: Exchange an Apple or Google identity token for a session
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - oneOf:
                    - type: object
                      properties:
                        provider:
                          type: string
                          enum:
                            - apple
                        identityToken:
                          type: string
                          minLength: 1
                          maxLength: 8000
                        nonce:
                          type: string
                          minLength: 1
                          maxLength: 8000
                        authorizationCode:
                          type: string
                          minLength: 1
                          maxLength: 8000
                      required:
                        - provider
                        - identityToken
                        - nonce
                        - authorizationCode
                    - type: object
                      properties:
                        provider:
                          type: string
                          enum:
                            - google
                        identityToken:
                          type: string
                          minLength: 1
                          maxLength: 8000
                      required:
                        - provider
                        - identityToken
                - type: object
                  properties:
                    deviceName:
                      default: ''
                      type: string
                      maxLength: 200
      security: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  token:
                    type: string
                  account:
                    type: object
                    properties:
                      id:
                        type: string
                        format: uuid
                        pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                      email:
                        type:
                          - string
                          - 'null'
                      createdAt:
                        type: integer
                        minimum: -9007199254740991
                        maximum: 9007199254740991
                      premium:
                        type: boolean
                      musicLinked:
                        type: boolean
                    required:
                      - id
                      - email
                      - createdAt
                      - premium
                      - musicLinked
                    additionalProperties: false
                required:
                  - token
                  - account
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /auth/apple/notifications:
    post:
      summary: Receive a Sign in with Apple server-to-server notification
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                payload:
                  type: string
              required:
                - payload
      security: []
      responses:
        2XX:
          description: Default Response
          content:
            application/json:
              schema: {}
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /sessions:
    get:
      summary: List the signed-in devices
      security:
        - session: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: array
                items:
                  type: object
                  properties:
                    sessionId:
                      type: string
                      format: uuid
                      pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                    name:
                      type: string
                    signedInAt:
                      type: integer
                      minimum: -9007199254740991
                      maximum: 9007199254740991
                    lastUsedAt:
                      type: integer
                      minimum: -9007199254740991
                      maximum: 9007199254740991
                    isCurrent:
                      type: boolean
                  required:
                    - sessionId
                    - name
                    - signedInAt
                    - lastUsedAt
                    - isCurrent
                  additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /sessions/current:
    delete:
      summary: Sign this device out
      security:
        - session: []
      responses:
        2XX:
          description: Default Response
          content:
            application/json:
              schema: {}
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /sessions/{sessionId}:
    delete:
      summary: Sign a device out, if it is still signed in
      parameters:
        - schema:
            type: string
            format: uuid
            allOf:
              - pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
              - pattern: ^[^A-Z]*$
          in: path
          name: sessionId
          required: true
      security:
        - session: []
      responses:
        2XX:
          description: Default Response
          content:
            application/json:
              schema: {}
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /account:
    get:
      summary: Get the signed-in account
      security:
        - session: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    format: uuid
                    pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                  email:
                    type:
                      - string
                      - 'null'
                  createdAt:
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                  premium:
                    type: boolean
                  musicLinked:
                    type: boolean
                required:
                  - id
                  - email
                  - createdAt
                  - premium
                  - musicLinked
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
    delete:
      summary: Erase the account with its records, files, shares and tokens
      security:
        - session: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  hasUnrevokedAppleToken:
                    type: boolean
                required:
                  - hasUnrevokedAppleToken
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /account/storage:
    get:
      summary: Get what the account stores, and its limits
      security:
        - session: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  fileByteCount:
                    type: number
                  maxFileByteCount:
                    type: number
                  recordCount:
                    type: number
                  maxRecordCount:
                    type: number
                required:
                  - fileByteCount
                  - maxFileByteCount
                  - recordCount
                  - maxRecordCount
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /sync/push:
    post:
      summary: Merge changed records into the diary
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                records:
                  type: object
                  propertyNames:
                    type: string
                    enum:
                      - preferences
                      - artists
                      - venues
                      - import_jobs
                      - concerts
                      - concert_artists
                      - setlist_items
                      - attachments
                      - playlist_tracks
                      - reminders
                      - wishlist_items
                      - chat_messages
                      - skipped_suggestions
                  additionalProperties:
                    maxItems: 5000
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                      required:
                        - id
                      additionalProperties: {}
              required:
                - records
      security:
        - session: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  rejections:
                    type: array
                    items:
                      type: object
                      properties:
                        table:
                          type: string
                          enum:
                            - preferences
                            - artists
                            - venues
                            - import_jobs
                            - concerts
                            - concert_artists
                            - setlist_items
                            - attachments
                            - playlist_tracks
                            - reminders
                            - wishlist_items
                            - chat_messages
                            - skipped_suggestions
                        id:
                          type: string
                        code:
                          type: string
                          enum:
                            - invalid_record
                            - missing_reference
                            - missing_lineup
                            - import_limit_exceeded
                            - attachment_limit_exceeded
                            - record_limit_exceeded
                        message:
                          type: string
                      required:
                        - table
                        - id
                        - code
                        - message
                      additionalProperties: false
                  purgedConcertIds:
                    type: array
                    items:
                      type: string
                  serverTime:
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                required:
                  - rejections
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /sync/pull:
    get:
      summary: Get one page of the records that changed after a cursor
      parameters:
        - schema:
            default: 0
            type: integer
            minimum: 0
            maximum: 9007199254740991
          in: query
          name: since
          required: false
        - schema:
            type: integer
            exclusiveMinimum: 0
            maximum: 700000
          in: query
          name: maxBytes
          required: false
      security:
        - session: []
      responses:
        2XX:
          description: Default Response
          content:
            application/json:
              schema: {}
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /files/{key}:
    put:
      summary: Upload an attachment's file as the raw request body
      parameters:
        - schema:
            type: string
            format: uuid
            allOf:
              - pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
              - pattern: ^[^A-Z]*$
          in: path
          name: key
          required: true
      security:
        - session: []
      responses:
        2XX:
          description: Default Response
          content:
            application/json:
              schema: {}
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
    get:
      summary: Download an attachment's file or its thumbnail
      parameters:
        - schema:
            default: original
            type: string
            enum:
              - original
              - thumbnail
          in: query
          name: variant
          required: false
        - schema:
            type: string
            format: uuid
            allOf:
              - pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
              - pattern: ^[^A-Z]*$
          in: path
          name: key
          required: true
      security:
        - session: []
      responses:
        2XX:
          description: Default Response
          content:
            application/json:
              schema: {}
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /places/search:
    get:
      summary: Search venues and cities
      parameters:
        - schema:
            type: string
            maxLength: 200
          in: query
          name: text
          required: true
        - schema:
            default: any
            type: string
            enum:
              - venue
              - city
              - any
          in: query
          name: kind
          required: false
      security:
        - session: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  places:
                    type: array
                    items:
                      type: object
                      properties:
                        lat:
                          type: number
                          minimum: -90
                          maximum: 90
                        lng:
                          type: number
                          minimum: -180
                          maximum: 180
                        placeId:
                          type:
                            - string
                            - 'null'
                        name:
                          type: string
                        city:
                          type: string
                        region:
                          type: string
                        country:
                          type: string
                        countryCode:
                          type: string
                        timezone:
                          type: string
                        locationPrecision:
                          type: string
                          enum:
                            - exact
                            - city
                      required:
                        - lat
                        - lng
                        - placeId
                        - name
                        - city
                        - region
                        - country
                        - countryCode
                        - timezone
                        - locationPrecision
                      additionalProperties: false
                required:
                  - places
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /places/locate:
    post:
      summary: Locate a batch of typed or imported venues
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                venues:
                  maxItems: 200
                  type: array
                  items:
                    type: object
                    properties:
                      name:
                        type: string
                        maxLength: 200
                      city:
                        type: string
                        maxLength: 200
                      region:
                        type: string
                        maxLength: 200
                      country:
                        type: string
                        maxLength: 200
                      coordinates:
                        type: object
                        properties:
                          lat:
                            type: number
                            minimum: -90
                            maximum: 90
                          lng:
                            type: number
                            minimum: -180
                            maximum: 180
                        required:
                          - lat
                          - lng
                      concertCount:
                        type: integer
                        minimum: 0
                        maximum: 9007199254740991
                    required:
                      - name
                      - city
                      - region
                      - country
                timezone:
                  type: string
                  maxLength: 200
                diary:
                  type: object
                  properties:
                    cities:
                      maxItems: 500
                      type: array
                      items:
                        type: object
                        properties:
                          lat:
                            type: number
                            minimum: -90
                            maximum: 90
                          lng:
                            type: number
                            minimum: -180
                            maximum: 180
                          city:
                            type: string
                            maxLength: 200
                          region:
                            type: string
                            maxLength: 200
                          country:
                            type: string
                            maxLength: 200
                          concertCount:
                            type: integer
                            minimum: 0
                            maximum: 9007199254740991
                        required:
                          - lat
                          - lng
                          - city
                          - region
                          - country
                          - concertCount
                    unlocatedConcertCount:
                      type: integer
                      minimum: 0
                      maximum: 9007199254740991
                  required:
                    - cities
                    - unlocatedConcertCount
              required:
                - venues
      security:
        - session: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  results:
                    type: array
                    items:
                      type: object
                      properties:
                        place:
                          anyOf:
                            - type: object
                              properties:
                                lat:
                                  type: number
                                  minimum: -90
                                  maximum: 90
                                lng:
                                  type: number
                                  minimum: -180
                                  maximum: 180
                                placeId:
                                  type:
                                    - string
                                    - 'null'
                                name:
                                  type: string
                                city:
                                  type: string
                                region:
                                  type: string
                                country:
                                  type: string
                                countryCode:
                                  type: string
                                timezone:
                                  type: string
                                locationPrecision:
                                  type: string
                                  enum:
                                    - exact
                                    - city
                              required:
                                - lat
                                - lng
                                - placeId
                                - name
                                - city
                                - region
                                - country
                                - countryCode
                                - timezone
                                - locationPrecision
                              additionalProperties: false
                            - type: 'null'
                        suggestions:
                          type: array
                          items:
                            type: object
                            properties:
                              lat:
                                type: number
                                minimum: -90
                                maximum: 90
                              lng:
                                type: number
                                minimum: -180
                                maximum: 180
                              placeId:
                                type:
                                  - string
                                  - 'null'
                              name:
                                type: string
                              city:
                                type: string
                              region:
                                type: string
                              country:
                                type: string
                              countryCode:
                                type: string
                              timezone:
                                type: string
                              locationPrecision:
                                type: string
                                enum:
                                  - exact
                                  - city
                            required:
                              - lat
                              - lng
                              - placeId
                              - name
                              - city
                              - region
                              - country
                              - countryCode
                              - timezone
                              - locationPrecision
                            additionalProperties: false
                        isConfident:
                          type: boolean
                        country:
                          type:
                            - string
                            - 'null'
                      required:
                        - place
                        - suggestions
                        - isConfident
                        - country
                      additionalProperties: false
                required:
                  - results
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /music/artists:
    get:
      summary: Search the catalogue for artists
      parameters:
        - schema:
            type: string
            minLength: 1
            maxLength: 200
          in: query
          name: text
          required: true
      security:
        - session: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: array
                items:
                  type: object
                  properties:
                    catalogId:
                      type: string
                    name:
                      type: string
                    imageUrl:
                      type:
                        - string
                        - 'null'
                    genre:
                      type:
                        - string
                        - 'null'
                  required:
                    - catalogId
                    - name
                    - imageUrl
                    - genre
                  additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /music/artists/{catalogId}:
    get:
      summary: Get an artist's top songs and albums
      parameters:
        - schema:
            type: string
            pattern: ^\w[\w.-]{0,63}$
          in: path
          name: catalogId
          required: true
      security:
        - session: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  topSongs:
                    type: array
                    items:
                      type: object
                      properties:
                        catalogId:
                          type: string
                        title:
                          type: string
                        artistName:
                          type: string
                        durationMs:
                          type: integer
                          minimum: -9007199254740991
                          maximum: 9007199254740991
                        artworkUrl:
                          type:
                            - string
                            - 'null'
                        previewUrl:
                          type:
                            - string
                            - 'null'
                        songUrl:
                          type:
                            - string
                            - 'null'
                      required:
                        - catalogId
                        - title
                        - artistName
                        - durationMs
                        - artworkUrl
                        - previewUrl
                        - songUrl
                      additionalProperties: false
                  albums:
                    type: array
                    items:
                      type: object
                      properties:
                        catalogId:
                          type: string
                        title:
                          type: string
                        artistName:
                          type: string
                        releaseYear:
                          anyOf:
                            - type: integer
                              minimum: -9007199254740991
                              maximum: 9007199254740991
                            - type: 'null'
                        artworkUrl:
                          type:
                            - string
                            - 'null'
                        albumUrl:
                          type:
                            - string
                            - 'null'
                      required:
                        - catalogId
                        - title
                        - artistName
                        - releaseYear
                        - artworkUrl
                        - albumUrl
                      additionalProperties: false
                required:
                  - topSongs
                  - albums
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /music/artists/{catalogId}/similar:
    get:
      summary: List similar artists
      parameters:
        - schema:
            type: string
            pattern: ^\w[\w.-]{0,63}$
          in: path
          name: catalogId
          required: true
      security:
        - session: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: array
                items:
                  type: object
                  properties:
                    catalogId:
                      type: string
                    name:
                      type: string
                    imageUrl:
                      type:
                        - string
                        - 'null'
                    genre:
                      type:
                        - string
                        - 'null'
                  required:
                    - catalogId
                    - name
                    - imageUrl
                    - genre
                  additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /music/albums/{catalogId}:
    get:
      summary: Get an album with its songs
      parameters:
        - schema:
            type: string
            pattern: ^\w[\w.-]{0,63}$
          in: path
          name: catalogId
          required: true
      security:
        - session: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  catalogId:
                    type: string
                  title:
                    type: string
                  artistName:
                    type: string
                  releaseYear:
                    anyOf:
                      - type: integer
                        minimum: -9007199254740991
                        maximum: 9007199254740991
                      - type: 'null'
                  artworkUrl:
                    type:
                      - string
                      - 'null'
                  albumUrl:
                    type:
                      - string
                      - 'null'
                  songs:
                    type: array
                    items:
                      type: object
                      properties:
                        catalogId:
                          type: string
                        title:
                          type: string
                        artistName:
                          type: string
                        durationMs:
                          type: integer
                          minimum: -9007199254740991
                          maximum: 9007199254740991
                        artworkUrl:
                          type:
                            - string
                            - 'null'
                        previewUrl:
                          type:
                            - string
                            - 'null'
                        songUrl:
                          type:
                            - string
                            - 'null'
                      required:
                        - catalogId
                        - title
                        - artistName
                        - durationMs
                        - artworkUrl
                        - previewUrl
                        - songUrl
                      additionalProperties: false
                required:
                  - catalogId
                  - title
                  - artistName
                  - releaseYear
                  - artworkUrl
                  - albumUrl
                  - songs
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /music/artist-matches:
    post:
      summary: Find the artist with exactly each name
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                names:
                  maxItems: 20
                  type: array
                  items:
                    type: string
                    minLength: 1
                    maxLength: 200
              required:
                - names
      security:
        - session: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: array
                items:
                  anyOf:
                    - type: object
                      properties:
                        catalogId:
                          type: string
                        name:
                          type: string
                        imageUrl:
                          type:
                            - string
                            - 'null'
                        genre:
                          type:
                            - string
                            - 'null'
                      required:
                        - catalogId
                        - name
                        - imageUrl
                        - genre
                      additionalProperties: false
                    - type: 'null'
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /music/song-matches:
    post:
      summary: Find the song for each artist name and title
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                songs:
                  maxItems: 20
                  type: array
                  items:
                    type: object
                    properties:
                      artistName:
                        type: string
                        minLength: 1
                        maxLength: 200
                      title:
                        type: string
                        minLength: 1
                        maxLength: 200
                    required:
                      - artistName
                      - title
              required:
                - songs
      security:
        - session: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: array
                items:
                  anyOf:
                    - type: object
                      properties:
                        catalogId:
                          type: string
                        title:
                          type: string
                        artistName:
                          type: string
                        durationMs:
                          type: integer
                          minimum: -9007199254740991
                          maximum: 9007199254740991
                        artworkUrl:
                          type:
                            - string
                            - 'null'
                        previewUrl:
                          type:
                            - string
                            - 'null'
                        songUrl:
                          type:
                            - string
                            - 'null'
                      required:
                        - catalogId
                        - title
                        - artistName
                        - durationMs
                        - artworkUrl
                        - previewUrl
                        - songUrl
                      additionalProperties: false
                    - type: 'null'
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /music/top-songs:
    post:
      summary: List the top songs of each artist
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                catalogIds:
                  maxItems: 20
                  type: array
                  items:
                    type: string
                    pattern: ^\w[\w.-]{0,63}$
              required:
                - catalogIds
      security:
        - session: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: array
                items:
                  type: array
                  items:
                    type: object
                    properties:
                      catalogId:
                        type: string
                      title:
                        type: string
                      artistName:
                        type: string
                      durationMs:
                        type: integer
                        minimum: -9007199254740991
                        maximum: 9007199254740991
                      artworkUrl:
                        type:
                          - string
                          - 'null'
                      previewUrl:
                        type:
                          - string
                          - 'null'
                      songUrl:
                        type:
                          - string
                          - 'null'
                    required:
                      - catalogId
                      - title
                      - artistName
                      - durationMs
                      - artworkUrl
                      - previewUrl
                      - songUrl
                    additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /music/link:
    post:
      summary: Create the single-use URL of the link page
      security:
        - session: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  url:
                    type: string
                required:
                  - url
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
    delete:
      summary: Unlink the Apple Music account
      security:
        - session: []
      responses:
        2XX:
          description: Default Response
          content:
            application/json:
              schema: {}
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /music/link/{state}:
    get:
      summary: Serve the page that links an Apple Music account
      parameters:
        - schema:
            type: string
          in: path
          name: state
          required: true
      security: []
      responses:
        2XX:
          description: Default Response
          content:
            application/json:
              schema: {}
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
    post:
      summary: Store the user token that the link page obtained
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                userToken:
                  type: string
                  pattern: ^[!-~]{1,4096}$
              required:
                - userToken
      parameters:
        - schema:
            type: string
          in: path
          name: state
          required: true
      security: []
      responses:
        2XX:
          description: Default Response
          content:
            application/json:
              schema: {}
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /music/playlists:
    post:
      summary: Save a playlist to the user's library, once
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                concertId:
                  type: string
                  format: uuid
                  allOf:
                    - pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                    - pattern: ^[^A-Z]*$
                name:
                  type: string
                  minLength: 1
                  maxLength: 1000
                description:
                  type: string
                  maxLength: 1000
                songIds:
                  minItems: 1
                  maxItems: 300
                  type: array
                  items:
                    type: string
                    pattern: ^\w[\w.-]{0,63}$
              required:
                - concertId
                - name
                - description
                - songIds
      security:
        - session: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  playlistId:
                    type: string
                required:
                  - playlistId
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /weather:
    get:
      summary: Get the forecast of each hour that overlaps a time range
      parameters:
        - schema:
            type: number
            minimum: -90
            maximum: 90
          in: query
          name: lat
          required: true
        - schema:
            type: number
            minimum: -180
            maximum: 180
          in: query
          name: lng
          required: true
        - schema:
            type: integer
            minimum: 0
            maximum: 32503680000000
          in: query
          name: startAt
          required: true
        - schema:
            type: integer
            minimum: 0
            maximum: 32503680000000
          in: query
          name: endAt
          required: true
      security:
        - session: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: array
                items:
                  type: object
                  properties:
                    startAt:
                      type: integer
                      minimum: -9007199254740991
                      maximum: 9007199254740991
                    condition:
                      type: string
                      enum:
                        - clear
                        - partlyCloudy
                        - overcast
                        - fog
                        - drizzle
                        - rain
                        - freezingRain
                        - showers
                        - snow
                        - thunderstorm
                        - hail
                        - unknown
                    isDaylight:
                      type: boolean
                    temperatureCelsius:
                      type: number
                    apparentTemperatureCelsius:
                      type:
                        - number
                        - 'null'
                    windSpeedKph:
                      type:
                        - number
                        - 'null'
                    precipitationPercent:
                      type:
                        - number
                        - 'null'
                  required:
                    - startAt
                    - condition
                    - isDaylight
                    - temperatureCelsius
                    - apparentTemperatureCelsius
                    - windSpeedKph
                    - precipitationPercent
                  additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /share/{concertId}:
    post:
      summary: Create a concert's share link, or get the existing one
      parameters:
        - schema:
            type: string
            format: uuid
            allOf:
              - pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
              - pattern: ^[^A-Z]*$
          in: path
          name: concertId
          required: true
      security:
        - session: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  token:
                    type: string
                  url:
                    type: string
                required:
                  - token
                  - url
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
    delete:
      summary: Revoke a concert's share link
      parameters:
        - schema:
            type: string
            format: uuid
            allOf:
              - pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
              - pattern: ^[^A-Z]*$
          in: path
          name: concertId
          required: true
      security:
        - session: []
      responses:
        2XX:
          description: Default Response
          content:
            application/json:
              schema: {}
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /static/{*}:
    get:
      summary: Get a style sheet, font or icon of the server's pages
      parameters:
        - schema:
            type: string
            pattern: ^[\w/-]+\.\w+$
          in: path
          name: '*'
          required: true
      security: []
      responses:
        2XX:
          description: Default Response
          content:
            application/json:
              schema: {}
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /s/{token}:
    get:
      summary:
        'Get a shared ticket: JSON for "Accept: application/json", otherwise a
        page'
      parameters:
        - schema:
            type: string
          in: query
          name: embedded
          required: false
        - schema:
            type: string
            enum:
              - dark
              - light
          in: query
          name: theme
          required: false
        - schema:
            type: string
          in: path
          name: token
          required: true
      security: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                anyOf:
                  - type: object
                    properties:
                      title:
                        type: string
                      artistNames:
                        type: array
                        items:
                          type: string
                      imageUrl:
                        type:
                          - string
                          - 'null'
                      tourName:
                        type:
                          - string
                          - 'null'
                      venue:
                        type: object
                        properties:
                          name:
                            type: string
                          city:
                            type: string
                        required:
                          - name
                          - city
                        additionalProperties: false
                      date:
                        type: string
                      startTime:
                        type:
                          - string
                          - 'null'
                      isCancelled:
                        type: boolean
                        enum:
                          - true
                      playlist:
                        type: array
                        items:
                          type: object
                          properties:
                            title:
                              type: string
                            artistName:
                              type: string
                            artworkUrl:
                              type:
                                - string
                                - 'null'
                            songUrl:
                              type:
                                - string
                                - 'null'
                          required:
                            - title
                            - artistName
                            - artworkUrl
                            - songUrl
                          additionalProperties: false
                    required:
                      - title
                      - artistNames
                      - imageUrl
                      - tourName
                      - venue
                      - date
                      - startTime
                      - playlist
                    additionalProperties: false
                  - type: string
        '404':
          description: Default Response
          content:
            application/json:
              schema:
                anyOf:
                  - type: object
                    properties:
                      code:
                        type: string
                      message:
                        type: string
                      subcode:
                        type: string
                    required:
                      - code
                      - message
                    additionalProperties: false
                  - type: string
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /s/{token}/:
    get:
      summary: Redirect a link with a trailing slash to the shared ticket
      parameters:
        - schema:
            type: string
          in: path
          name: token
          required: true
      security: []
      responses:
        2XX:
          description: Default Response
          content:
            application/json:
              schema: {}
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /s/{token}/artwork.jpg:
    get:
      summary: Get the generated artwork for a shared ticket's link preview
      parameters:
        - schema:
            type: string
          in: path
          name: token
          required: true
      security: []
      responses:
        2XX:
          description: Default Response
          content:
            application/json:
              schema: {}
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /.well-known/apple-app-site-association:
    get:
      summary: List the iOS apps that open shared tickets
      security: []
      responses:
        2XX:
          description: Default Response
          content:
            application/json:
              schema: {}
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /.well-known/assetlinks.json:
    get:
      summary: List the Android apps that open shared tickets
      security: []
      responses:
        2XX:
          description: Default Response
          content:
            application/json:
              schema: {}
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /legal/privacy:
    get:
      summary: Get the page "Privacy policy"
      security: []
      responses:
        2XX:
          description: Default Response
          content:
            application/json:
              schema: {}
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /legal/terms:
    get:
      summary: Get the page "Terms of use"
      security: []
      responses:
        2XX:
          description: Default Response
          content:
            application/json:
              schema: {}
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /legal/delete-account:
    get:
      summary: Get the page "Delete your account"
      security: []
      responses:
        2XX:
          description: Default Response
          content:
            application/json:
              schema: {}
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /assistant/questions:
    post:
      summary: Translate a question into a query that the device runs
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                locale:
                  type: string
                  maxLength: 100
                hasModelConsent:
                  type: boolean
                question:
                  type: string
                  minLength: 1
                  maxLength: 300
                today:
                  type: string
                  format: date
                  pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                diaryNames:
                  maxItems: 100
                  type: array
                  items:
                    type: object
                    properties:
                      kind:
                        type: string
                        enum:
                          - artist
                          - city
                          - country
                          - region
                          - festival
                          - venue
                          - companion
                          - song
                      name:
                        type: string
                        maxLength: 200
                    required:
                      - kind
                      - name
                previousQuestions:
                  maxItems: 3
                  type: array
                  items:
                    type: string
                    minLength: 1
                    maxLength: 300
                queryVersion:
                  type: integer
                  minimum: 1
                  maximum: 9007199254740991
              required:
                - question
                - today
                - diaryNames
                - previousQuestions
      security:
        - session: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  query:
                    anyOf:
                      - type: object
                        properties:
                          intent:
                            type: string
                            enum:
                              - list
                              - count
                              - exists
                              - mostSeen
                              - spending
                              - averagePrice
                              - averageRating
                              - averagePerYear
                              - averagePerMonth
                              - hours
                              - longestGap
                              - daysAway
                          subject:
                            type: string
                            enum:
                              - concerts
                              - artists
                              - venues
                              - cities
                              - countries
                              - songs
                              - companions
                              - years
                              - months
                              - weekdays
                              - festivals
                          subjectRole:
                            anyOf:
                              - type: string
                                enum:
                                  - headliner
                                  - support
                              - type: 'null'
                          minTimes:
                            anyOf:
                              - type: integer
                                minimum: 1
                                maximum: 100000
                              - type: 'null'
                          maxTimes:
                            anyOf:
                              - type: integer
                                minimum: 1
                                maximum: 100000
                              - type: 'null'
                          periodRule:
                            anyOf:
                              - type: string
                                enum:
                                  - firstSeen
                                  - notSeen
                              - type: 'null'
                          selection:
                            anyOf:
                              - type: string
                                enum:
                                  - first
                                  - last
                                  - next
                                  - bestRated
                                  - worstRated
                                  - mostExpensive
                                  - cheapest
                              - type: 'null'
                          limit:
                            anyOf:
                              - type: integer
                                minimum: 1
                                maximum: 100
                              - type: 'null'
                          position:
                            anyOf:
                              - type: integer
                                minimum: 1
                                maximum: 100000
                              - type: 'null'
                          status:
                            type: string
                            enum:
                              - attended
                              - upcoming
                              - attendedOrUpcoming
                              - missed
                              - cancelled
                          names:
                            maxItems: 6
                            type: array
                            items:
                              type: object
                              properties:
                                spellings:
                                  minItems: 1
                                  type: array
                                  items:
                                    type: string
                                kinds:
                                  minItems: 1
                                  type: array
                                  items:
                                    type: string
                                    enum:
                                      - artist
                                      - city
                                      - country
                                      - region
                                      - festival
                                      - venue
                                      - companion
                                      - song
                                isGuess:
                                  type: boolean
                                isExcluded:
                                  type: boolean
                                isAlternative:
                                  type: boolean
                                role:
                                  anyOf:
                                    - type: string
                                      enum:
                                        - headliner
                                        - support
                                    - type: 'null'
                              required:
                                - spellings
                                - kinds
                                - isGuess
                                - isExcluded
                                - isAlternative
                                - role
                              additionalProperties: false
                          fromDate:
                            anyOf:
                              - type: string
                                format: date
                                pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                              - type: 'null'
                          toDate:
                            anyOf:
                              - type: string
                                format: date
                                pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                              - type: 'null'
                          otherPeriods:
                            maxItems: 5
                            type: array
                            items:
                              type: object
                              properties:
                                fromDate:
                                  type: string
                                  format: date
                                  pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                                toDate:
                                  type: string
                                  format: date
                                  pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                              required:
                                - fromDate
                                - toDate
                              additionalProperties: false
                          month:
                            anyOf:
                              - type: integer
                                minimum: 1
                                maximum: 12
                              - type: 'null'
                          monthDay:
                            anyOf:
                              - type: string
                                pattern: ^(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$
                              - type: 'null'
                          weekday:
                            anyOf:
                              - type: integer
                                minimum: 0
                                maximum: 6
                              - type: 'null'
                          minRating:
                            anyOf:
                              - type: integer
                                minimum: 1
                                maximum: 5
                              - type: 'null'
                          maxRating:
                            anyOf:
                              - type: integer
                                minimum: 1
                                maximum: 5
                              - type: 'null'
                          isFavouriteOnly:
                            type: boolean
                          isFestivalOnly:
                            type: boolean
                        required:
                          - intent
                          - subject
                          - subjectRole
                          - minTimes
                          - maxTimes
                          - periodRule
                          - selection
                          - limit
                          - position
                          - status
                          - names
                          - fromDate
                          - toDate
                          - otherPeriods
                          - month
                          - monthDay
                          - weekday
                          - minRating
                          - maxRating
                          - isFavouriteOnly
                          - isFestivalOnly
                        additionalProperties: false
                      - type: 'null'
                required:
                  - query
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /assistant/bios:
    post:
      summary: Get or refresh the user's private bio of an artist
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                artistName:
                  type: string
                  minLength: 1
                  maxLength: 200
                isRefresh:
                  type: boolean
              required:
                - artistName
                - isRefresh
      security:
        - session: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  text:
                    type:
                      - string
                      - 'null'
                  generatedAt:
                    type: number
                required:
                  - text
                  - generatedAt
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /assistant/quota:
    get:
      summary: Get the number of free extractions left this month
      security:
        - session: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  remainingCount:
                    anyOf:
                      - type: integer
                        minimum: -9007199254740991
                        maximum: 9007199254740991
                      - type: 'null'
                required:
                  - remainingCount
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /assistant/descriptions:
    post:
      summary: Extract a concert draft from a description
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                locale:
                  type: string
                  maxLength: 100
                hasModelConsent:
                  type: boolean
                today:
                  type: string
                  format: date
                  pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                timezone:
                  default: UTC
                  type: string
                text:
                  type: string
                  minLength: 1
                  maxLength: 1000
              required:
                - today
                - text
      security:
        - session: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  values:
                    type: object
                    properties:
                      status:
                        type: string
                        enum:
                          - upcoming
                          - attended
                          - missed
                          - cancelled
                      notes:
                        type: string
                        maxLength: 10000
                      tourName:
                        anyOf:
                          - type: string
                            minLength: 1
                            maxLength: 200
                          - type: 'null'
                      festivalName:
                        anyOf:
                          - type: string
                            minLength: 1
                            maxLength: 200
                          - type: 'null'
                      seat:
                        anyOf:
                          - type: string
                            minLength: 1
                            maxLength: 200
                          - type: 'null'
                      priceMinorUnits:
                        anyOf:
                          - type: integer
                            minimum: 0
                            maximum: 2000000000
                          - type: 'null'
                      currency:
                        anyOf:
                          - type: string
                            pattern: ^[A-Z]{3}$
                          - type: 'null'
                      rating:
                        type: integer
                        minimum: 0
                        maximum: 5
                      companions:
                        maxItems: 50
                        type: array
                        items:
                          type: string
                          minLength: 1
                          maxLength: 200
                      lineup:
                        type: array
                        items:
                          type: object
                          properties:
                            role:
                              type: string
                              enum:
                                - headliner
                                - support
                            wasSeen:
                              type: boolean
                            artist:
                              type: object
                              properties:
                                name:
                                  type: string
                                  minLength: 1
                                  maxLength: 200
                                catalogId:
                                  anyOf:
                                    - type: string
                                      minLength: 1
                                      maxLength: 200
                                    - type: 'null'
                                imageUrl:
                                  anyOf:
                                    - type: string
                                      maxLength: 2000
                                      pattern: ^https?:\/\/\S+$
                                    - type: 'null'
                              required:
                                - name
                              additionalProperties: false
                          required:
                            - role
                            - wasSeen
                            - artist
                          additionalProperties: false
                      venue:
                        type: object
                        properties:
                          city:
                            type: string
                            maxLength: 200
                          region:
                            type: string
                            maxLength: 200
                          country:
                            type: string
                            maxLength: 200
                          lat:
                            anyOf:
                              - type: number
                                minimum: -90
                                maximum: 90
                              - type: 'null'
                          lng:
                            anyOf:
                              - type: number
                                minimum: -180
                                maximum: 180
                              - type: 'null'
                          locationPrecision:
                            type: string
                            enum:
                              - exact
                              - city
                              - none
                          timezone:
                            type:
                              - string
                              - 'null'
                          placeId:
                            anyOf:
                              - type: string
                                minLength: 1
                                maxLength: 200
                              - type: 'null'
                          name:
                            type: string
                        required:
                          - name
                        additionalProperties: false
                      date:
                        type: string
                      startTime:
                        type: string
                      doorsTime:
                        type: string
                    additionalProperties: false
                  uncertainFields:
                    type: array
                    items:
                      type: string
                      enum:
                        - lineup
                        - venue
                        - date
                        - startTime
                        - tourName
                        - festivalName
                        - priceMinorUnits
                        - seat
                required:
                  - values
                  - uncertainFields
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /assistant/bookings:
    post:
      summary: Extract a concert draft from the text of a booking email
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                locale:
                  type: string
                  maxLength: 100
                hasModelConsent:
                  type: boolean
                today:
                  type: string
                  format: date
                  pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                timezone:
                  default: UTC
                  type: string
                text:
                  type: string
                  minLength: 1
                  maxLength: 20000
              required:
                - today
                - text
      security:
        - session: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  values:
                    type: object
                    properties:
                      status:
                        type: string
                        enum:
                          - upcoming
                          - attended
                          - missed
                          - cancelled
                      notes:
                        type: string
                        maxLength: 10000
                      tourName:
                        anyOf:
                          - type: string
                            minLength: 1
                            maxLength: 200
                          - type: 'null'
                      festivalName:
                        anyOf:
                          - type: string
                            minLength: 1
                            maxLength: 200
                          - type: 'null'
                      seat:
                        anyOf:
                          - type: string
                            minLength: 1
                            maxLength: 200
                          - type: 'null'
                      priceMinorUnits:
                        anyOf:
                          - type: integer
                            minimum: 0
                            maximum: 2000000000
                          - type: 'null'
                      currency:
                        anyOf:
                          - type: string
                            pattern: ^[A-Z]{3}$
                          - type: 'null'
                      rating:
                        type: integer
                        minimum: 0
                        maximum: 5
                      companions:
                        maxItems: 50
                        type: array
                        items:
                          type: string
                          minLength: 1
                          maxLength: 200
                      lineup:
                        type: array
                        items:
                          type: object
                          properties:
                            role:
                              type: string
                              enum:
                                - headliner
                                - support
                            wasSeen:
                              type: boolean
                            artist:
                              type: object
                              properties:
                                name:
                                  type: string
                                  minLength: 1
                                  maxLength: 200
                                catalogId:
                                  anyOf:
                                    - type: string
                                      minLength: 1
                                      maxLength: 200
                                    - type: 'null'
                                imageUrl:
                                  anyOf:
                                    - type: string
                                      maxLength: 2000
                                      pattern: ^https?:\/\/\S+$
                                    - type: 'null'
                              required:
                                - name
                              additionalProperties: false
                          required:
                            - role
                            - wasSeen
                            - artist
                          additionalProperties: false
                      venue:
                        type: object
                        properties:
                          city:
                            type: string
                            maxLength: 200
                          region:
                            type: string
                            maxLength: 200
                          country:
                            type: string
                            maxLength: 200
                          lat:
                            anyOf:
                              - type: number
                                minimum: -90
                                maximum: 90
                              - type: 'null'
                          lng:
                            anyOf:
                              - type: number
                                minimum: -180
                                maximum: 180
                              - type: 'null'
                          locationPrecision:
                            type: string
                            enum:
                              - exact
                              - city
                              - none
                          timezone:
                            type:
                              - string
                              - 'null'
                          placeId:
                            anyOf:
                              - type: string
                                minLength: 1
                                maxLength: 200
                              - type: 'null'
                          name:
                            type: string
                        required:
                          - name
                        additionalProperties: false
                      date:
                        type: string
                      startTime:
                        type: string
                      doorsTime:
                        type: string
                    additionalProperties: false
                  uncertainFields:
                    type: array
                    items:
                      type: string
                      enum:
                        - lineup
                        - venue
                        - date
                        - startTime
                        - tourName
                        - festivalName
                        - priceMinorUnits
                        - seat
                required:
                  - values
                  - uncertainFields
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /assistant/scans:
    post:
      summary:
        Extract a concert draft from the bytes of an image, a PDF, an email, a
        Wallet pass or a calendar file
      parameters:
        - schema:
            type: string
            maxLength: 100
          in: query
          name: locale
          required: false
        - schema:
            type: string
          in: query
          name: hasModelConsent
          required: false
        - schema:
            type: string
            format: date
            pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
          in: query
          name: today
          required: true
        - schema:
            default: UTC
            type: string
          in: query
          name: timezone
          required: false
      security:
        - session: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  values:
                    type: object
                    properties:
                      status:
                        type: string
                        enum:
                          - upcoming
                          - attended
                          - missed
                          - cancelled
                      notes:
                        type: string
                        maxLength: 10000
                      tourName:
                        anyOf:
                          - type: string
                            minLength: 1
                            maxLength: 200
                          - type: 'null'
                      festivalName:
                        anyOf:
                          - type: string
                            minLength: 1
                            maxLength: 200
                          - type: 'null'
                      seat:
                        anyOf:
                          - type: string
                            minLength: 1
                            maxLength: 200
                          - type: 'null'
                      priceMinorUnits:
                        anyOf:
                          - type: integer
                            minimum: 0
                            maximum: 2000000000
                          - type: 'null'
                      currency:
                        anyOf:
                          - type: string
                            pattern: ^[A-Z]{3}$
                          - type: 'null'
                      rating:
                        type: integer
                        minimum: 0
                        maximum: 5
                      companions:
                        maxItems: 50
                        type: array
                        items:
                          type: string
                          minLength: 1
                          maxLength: 200
                      lineup:
                        type: array
                        items:
                          type: object
                          properties:
                            role:
                              type: string
                              enum:
                                - headliner
                                - support
                            wasSeen:
                              type: boolean
                            artist:
                              type: object
                              properties:
                                name:
                                  type: string
                                  minLength: 1
                                  maxLength: 200
                                catalogId:
                                  anyOf:
                                    - type: string
                                      minLength: 1
                                      maxLength: 200
                                    - type: 'null'
                                imageUrl:
                                  anyOf:
                                    - type: string
                                      maxLength: 2000
                                      pattern: ^https?:\/\/\S+$
                                    - type: 'null'
                              required:
                                - name
                              additionalProperties: false
                          required:
                            - role
                            - wasSeen
                            - artist
                          additionalProperties: false
                      venue:
                        type: object
                        properties:
                          city:
                            type: string
                            maxLength: 200
                          region:
                            type: string
                            maxLength: 200
                          country:
                            type: string
                            maxLength: 200
                          lat:
                            anyOf:
                              - type: number
                                minimum: -90
                                maximum: 90
                              - type: 'null'
                          lng:
                            anyOf:
                              - type: number
                                minimum: -180
                                maximum: 180
                              - type: 'null'
                          locationPrecision:
                            type: string
                            enum:
                              - exact
                              - city
                              - none
                          timezone:
                            type:
                              - string
                              - 'null'
                          placeId:
                            anyOf:
                              - type: string
                                minLength: 1
                                maxLength: 200
                              - type: 'null'
                          name:
                            type: string
                        required:
                          - name
                        additionalProperties: false
                      date:
                        type: string
                      startTime:
                        type: string
                      doorsTime:
                        type: string
                    additionalProperties: false
                  uncertainFields:
                    type: array
                    items:
                      type: string
                      enum:
                        - lineup
                        - venue
                        - date
                        - startTime
                        - tourName
                        - festivalName
                        - priceMinorUnits
                        - seat
                  printedText:
                    type: string
                  attachments:
                    type: array
                    items:
                      type: object
                      properties:
                        fileName:
                          type: string
                        base64:
                          type: string
                      required:
                        - fileName
                        - base64
                      additionalProperties: false
                required:
                  - values
                  - uncertainFields
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /billing/subscription:
    get:
      summary: Get the premium status, plan and expiry
      security:
        - session: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  status:
                    type: string
                    enum:
                      - active
                      - lapsed
                      - never
                  plan:
                    anyOf:
                      - type: string
                        enum:
                          - yearly
                          - monthly
                      - type: 'null'
                  expiresAt:
                    anyOf:
                      - type: integer
                        minimum: -9007199254740991
                        maximum: 9007199254740991
                      - type: 'null'
                required:
                  - status
                  - plan
                  - expiresAt
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /billing/transactions:
    post:
      summary: Apply a signed App Store transaction to the account
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                signedTransaction:
                  type: string
                  maxLength: 64000
              required:
                - signedTransaction
      security:
        - session: []
      responses:
        '200':
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    format: uuid
                    pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                  email:
                    type:
                      - string
                      - 'null'
                  createdAt:
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                  premium:
                    type: boolean
                  musicLinked:
                    type: boolean
                required:
                  - id
                  - email
                  - createdAt
                  - premium
                  - musicLinked
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
  /billing/notifications:
    post:
      summary: Receive an App Store Server Notification, version 2
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                signedPayload:
                  type: string
                  maxLength: 64000
              required:
                - signedPayload
      security: []
      responses:
        2XX:
          description: Default Response
          content:
            application/json:
              schema: {}
        default:
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                  message:
                    type: string
                  subcode:
                    type: string
                required:
                  - code
                  - message
                additionalProperties: false
