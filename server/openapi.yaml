openapi: 3.0.3
info:
  title: Plainstake API
  version: 1.0.0
paths:
  /accounts:
    get:
      operationId: listAccounts
      tags:
      - accounts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LinkedAccountList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /alerts:
    get:
      operationId: getAlertOverview
      tags:
      - alerts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertOverview'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createAlert
      tags:
      - alerts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AlertDefinitionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertSummary'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /alerts/{alert_id}:
    put:
      operationId: updateAlert
      parameters:
      - in: path
        name: alert_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - alerts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AlertDefinitionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertSummary'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteAlert
      parameters:
      - in: path
        name: alert_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - alerts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /alerts/{alert_id}/activate:
    post:
      operationId: activateAlert
      description: Resumes a paused alert or re-arms a triggered one.
      parameters:
      - in: path
        name: alert_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - alerts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertSummary'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /alerts/{alert_id}/pause:
    post:
      operationId: pauseAlert
      parameters:
      - in: path
        name: alert_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - alerts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertSummary'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /alerts/from-text:
    post:
      operationId: createAlertFromText
      description: Saves the alert unless the text needs confirmation.
      tags:
      - alerts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AlertTextRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertTextResult'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /alerts/parse:
    post:
      operationId: parseAlertText
      description: Saves nothing.
      tags:
      - alerts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AlertTextRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertDraft'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/apple:
    post:
      operationId: signInWithApple
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IdentityTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionTokens'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/code:
    post:
      operationId: requestSignInCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/google:
    post:
      operationId: signInWithGoogle
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IdentityTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionTokens'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/refresh:
    post:
      operationId: refreshSession
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionTokens'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/sign-out:
    post:
      operationId: signOut
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignOutRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/verify:
    post:
      operationId: verifySignInCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionTokens'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /broker-logins:
    post:
      operationId: startBrokerLogin
      tags:
      - broker-logins
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StartBrokerLoginRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HostedLogin'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /brokers:
    get:
      operationId: listBrokers
      tags:
      - brokers
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BrokerList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /config:
    get:
      operationId: getAppConfig
      tags:
      - config
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AppConfig'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /connections:
    get:
      operationId: listConnections
      tags:
      - connections
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LinkedConnectionList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /connections/{connection_id}:
    delete:
      operationId: removeConnection
      parameters:
      - in: path
        name: connection_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - connections
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /conversations:
    get:
      operationId: listConversations
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedConversationList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createConversation
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateConversationRequest'
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /conversations/{conversation_id}:
    get:
      operationId: getConversation
      parameters:
      - in: path
        name: conversation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteConversation
      parameters:
      - in: path
        name: conversation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /conversations/{conversation_id}/messages:
    get:
      operationId: listMessages
      parameters:
      - in: path
        name: conversation_id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMessageList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: askQuestion
      parameters:
      - in: path
        name: conversation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AskQuestionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /conversations/{conversation_id}/messages/{message_id}:
    get:
      operationId: getMessage
      parameters:
      - in: path
        name: conversation_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: message_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /conversations/{conversation_id}/messages/{message_id}/retry:
    post:
      operationId: retryAnswer
      parameters:
      - in: path
        name: conversation_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: message_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me:
    get:
      operationId: getCurrentUser
      description: Routes under /me are open before the disclaimer is accepted.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateCurrentUser
      description: Routes under /me are open before the disclaimer is accepted.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPreferencesRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteCurrentUser
      description: Routes under /me are open before the disclaimer is accepted.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me/disclaimer:
    post:
      operationId: acceptDisclaimer
      description: Routes under /me are open before the disclaimer is accepted.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me/email:
    post:
      operationId: requestEmailChange
      description: Routes under /me are open before the disclaimer is accepted.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me/email/confirm:
    post:
      operationId: confirmEmailChange
      description: Routes under /me are open before the disclaimer is accepted.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailCodeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /push-tokens:
    post:
      operationId: registerPushToken
      tags:
      - push-tokens
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
components:
  schemas:
    AlertDefinitionRequest:
      type: object
      properties:
        kind:
          enum:
          - price_below
          - price_above
          - pct_move
          - recap
          type: string
          x-spec-enum-id: 18c50bc7fd5e8b66
        symbol:
          type: string
          nullable: true
          minLength: 1
          maxLength: 64
        threshold:
          type: string
          format: decimal
          nullable: true
        schedule:
          type: string
          nullable: true
          minLength: 1
          pattern: ^(MON|TUE|WED|THU|FRI|SAT|SUN|WEEKDAYS|DAILY) ([01][0-9]|2[0-3]):[0-5][0-9]$
        source_text:
          type: string
          default: ''
          maxLength: 2000
      required:
      - kind
    AlertDraft:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        needs_confirmation:
          type: boolean
        reason:
          enum:
          - not_understood
          - missing_symbol
          - uncertain_symbol
          - missing_threshold
          - missing_direction
          - multiple_conditions
          - one_way_percent
          - multi_day_percent
          - relative_price
          - foreign_currency
          - unsupported_condition
          - missing_day
          - missing_time
          - unsupported_schedule
          - null
          type: string
          x-spec-enum-id: f00fb43c6f46830d
          nullable: true
        kind:
          enum:
          - price_below
          - price_above
          - pct_move
          - recap
          - null
          type: string
          x-spec-enum-id: 18c50bc7fd5e8b66
          nullable: true
        symbol:
          type: string
          nullable: true
        threshold:
          type: string
          format: decimal
          nullable: true
        schedule:
          type: string
          nullable: true
        schedule_days:
          type: string
          nullable: true
        schedule_time:
          type: string
          nullable: true
        source_text:
          type: string
      required:
      - kind
      - needs_confirmation
      - reason
      - schedule
      - schedule_days
      - schedule_time
      - source_text
      - symbol
      - threshold
    AlertOverview:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        alerts:
          type: array
          items:
            $ref: '#/components/schemas/AlertSummary'
        triggers:
          type: array
          items:
            $ref: '#/components/schemas/AlertTriggerSummary'
        active_limit:
          type: integer
      required:
      - active_limit
      - alerts
      - triggers
    AlertSummary:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - price_below
          - price_above
          - pct_move
          - recap
          type: string
          x-spec-enum-id: 18c50bc7fd5e8b66
        status:
          enum:
          - active
          - paused
          - triggered
          type: string
          x-spec-enum-id: f10ab4bc4856bf22
        symbol:
          type: string
          nullable: true
        name:
          type: string
          nullable: true
        currency:
          type: string
          nullable: true
        threshold:
          type: string
          format: decimal
          nullable: true
        schedule:
          type: string
          nullable: true
        price:
          type: string
          format: decimal
          nullable: true
        day_change:
          type: string
          format: decimal
          nullable: true
        distance:
          type: string
          format: decimal
          nullable: true
        is_condition_met:
          type: boolean
        next_recap_at:
          type: string
          format: date-time
          nullable: true
        last_fired_at:
          type: string
          format: date-time
          nullable: true
        source_text:
          type: string
        created_at:
          type: string
          format: date-time
      required:
      - created_at
      - currency
      - day_change
      - distance
      - id
      - is_condition_met
      - kind
      - last_fired_at
      - name
      - next_recap_at
      - price
      - schedule
      - source_text
      - status
      - symbol
      - threshold
    AlertTextRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - text
    AlertTextResult:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        outcome:
          enum:
          - created
          - needs_confirmation
          - limit_reached
          type: string
          x-spec-enum-id: 7ec350fda814f90b
        draft:
          $ref: '#/components/schemas/AlertDraft'
        alert:
          allOf:
          - $ref: '#/components/schemas/AlertSummary'
          nullable: true
      required:
      - alert
      - draft
      - outcome
    AlertTriggerSummary:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        id:
          type: string
          format: uuid
        alert_id:
          type: string
          format: uuid
        kind:
          enum:
          - price_below
          - price_above
          - pct_move
          - recap
          type: string
          x-spec-enum-id: 18c50bc7fd5e8b66
        symbol:
          type: string
          nullable: true
        currency:
          type: string
          nullable: true
        threshold:
          type: string
          format: decimal
          nullable: true
        schedule:
          type: string
          nullable: true
        price:
          type: string
          format: decimal
          nullable: true
        change:
          type: string
          format: decimal
          nullable: true
        conversation_id:
          type: string
          format: uuid
          nullable: true
        fired_at:
          type: string
          format: date-time
        can_rearm:
          type: boolean
      required:
      - alert_id
      - can_rearm
      - change
      - conversation_id
      - currency
      - fired_at
      - id
      - kind
      - price
      - schedule
      - symbol
      - threshold
    AnalystRangeCard:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        symbol:
          type: string
        currency:
          type: string
        price:
          type: string
          format: decimal
          nullable: true
        target_low:
          type: string
          format: decimal
          nullable: true
        target_mean:
          type: string
          format: decimal
          nullable: true
        target_high:
          type: string
          format: decimal
          nullable: true
        rating:
          type: string
          nullable: true
        source:
          type: string
        as_of_date:
          type: string
          format: date
      required:
      - as_of_date
      - currency
      - price
      - rating
      - source
      - symbol
      - target_high
      - target_low
      - target_mean
    AnswerAction:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        kind:
          enum:
          - connect_broker
          - reconnect_broker
          - enable_trading
          - prepare_order
          - open_holding
          - open_research
          - open_basket
          - open_ideas
          - open_goals
          - open_alert_form
          type: string
          x-spec-enum-id: 1edc15c866231c02
        label:
          type: string
        symbol:
          type: string
          nullable: true
        side:
          enum:
          - buy
          - sell
          - null
          type: string
          x-spec-enum-id: ea8bf887c1c910cf
          nullable: true
        quantity:
          type: string
          format: decimal
          nullable: true
        account_id:
          type: string
          format: uuid
          nullable: true
        connection_id:
          type: string
          format: uuid
          nullable: true
        basket_id:
          type: string
          format: uuid
          nullable: true
      required:
      - account_id
      - basket_id
      - connection_id
      - kind
      - label
      - quantity
      - side
      - symbol
    AnswerCard:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        chart:
          allOf:
          - $ref: '#/components/schemas/ChartCard'
          nullable: true
        contributions:
          allOf:
          - $ref: '#/components/schemas/ContributionsCard'
          nullable: true
        weights:
          allOf:
          - $ref: '#/components/schemas/WeightsCard'
          nullable: true
        analyst_range:
          allOf:
          - $ref: '#/components/schemas/AnalystRangeCard'
          nullable: true
        alert:
          allOf:
          - $ref: '#/components/schemas/AlertTextResult'
          nullable: true
        list:
          allOf:
          - $ref: '#/components/schemas/ListCard'
          nullable: true
        progress:
          allOf:
          - $ref: '#/components/schemas/ProgressCard'
          nullable: true
      required:
      - alert
      - analyst_range
      - chart
      - contributions
      - list
      - progress
      - weights
    AnswerOption:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        action:
          enum:
          - keep
          - trim
          - add
          - exit
          type: string
          x-spec-enum-id: bc001eca6cb1d5ec
        symbol:
          type: string
        title:
          type: string
        badge:
          type: string
        summary:
          type: string
        reasoning:
          type: string
        quantity:
          type: string
          format: decimal
        currency:
          type: string
        cash_change:
          type: string
          format: decimal
        weight_after:
          type: string
          format: decimal
        realized_gain:
          type: string
          format: decimal
          nullable: true
        order_actions:
          type: array
          items:
            $ref: '#/components/schemas/AnswerAction'
      required:
      - action
      - badge
      - cash_change
      - currency
      - order_actions
      - quantity
      - realized_gain
      - reasoning
      - summary
      - symbol
      - title
      - weight_after
    AnswerSection:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        sentences:
          type: array
          items:
            $ref: '#/components/schemas/AnswerSentence'
        card:
          allOf:
          - $ref: '#/components/schemas/AnswerCard'
          nullable: true
        options:
          type: array
          items:
            $ref: '#/components/schemas/AnswerOption'
        actions:
          type: array
          items:
            $ref: '#/components/schemas/AnswerAction'
      required:
      - actions
      - card
      - options
      - sentences
    AnswerSentence:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        text:
          type: string
        source_numbers:
          type: array
          items:
            type: integer
      required:
      - source_numbers
      - text
    AnswerSource:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        title:
          type: string
        publisher:
          type: string
        date:
          type: string
          format: date
        url:
          type: string
          nullable: true
      required:
      - date
      - publisher
      - title
      - url
    AppConfig:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        minimum_app_version:
          type: string
        is_apple_enabled:
          type: boolean
        is_google_enabled:
          type: boolean
      required:
      - is_apple_enabled
      - is_google_enabled
      - minimum_app_version
    AskQuestionRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The question's id. A retry with the same id stores nothing.
        text:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - text
    Broker:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        id:
          type: string
        name:
          type: string
        supports_trading:
          type: boolean
        supports_fractional_shares:
          type: boolean
      required:
      - id
      - name
      - supports_fractional_shares
      - supports_trading
    BrokerList:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Broker'
      required:
      - results
    ChartCard:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        subject_label:
          type: string
        subject_return:
          type: number
          format: double
        benchmark_return:
          type: number
          format: double
        points:
          type: array
          items:
            $ref: '#/components/schemas/ChartCardPoint'
      required:
      - benchmark_return
      - points
      - subject_label
      - subject_return
    ChartCardPoint:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        date:
          type: string
          format: date
        subject_return:
          type: number
          format: double
        benchmark_return:
          type: number
          format: double
      required:
      - benchmark_return
      - date
      - subject_return
    ContributionsCard:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        currency:
          type: string
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ContributionsCardRow'
      required:
      - currency
      - rows
    ContributionsCardRow:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        label:
          type: string
        symbol:
          type: string
          nullable: true
        amount:
          type: string
          format: decimal
      required:
      - amount
      - label
      - symbol
    Conversation:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        preview:
          type: string
          readOnly: true
          description: The first sentence of the latest answer.
        created_at:
          type: string
          format: date-time
          readOnly: true
        last_message_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          description: Null while the conversation has no message.
      required:
      - created_at
      - id
      - last_message_at
      - preview
      - title
    CreateConversationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, so that a retry creates nothing.
    CurrentUser:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        display_currency:
          type: string
        time_zone:
          type: string
        disclaimer_accepted_at:
          type: string
          format: date-time
          nullable: true
        has_connection:
          type: boolean
      required:
      - disclaimer_accepted_at
      - display_currency
      - email
      - has_connection
      - id
      - time_zone
    EmailCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 16
      required:
      - code
      - email
    EmailRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    ErrorDetail:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        attr:
          type: string
          nullable: true
      required:
      - attr
      - code
      - detail
    ErrorResponse:
      type: object
      properties:
        type:
          enum:
          - validation_error
          - client_error
          - server_error
          type: string
          x-spec-enum-id: a236345986c6c06b
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ErrorDetail'
      required:
      - errors
      - type
    HostedLogin:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        login_url:
          type: string
        redirect_url:
          type: string
      required:
      - login_url
      - redirect_url
    IdentityTokenRequest:
      type: object
      properties:
        id_token:
          type: string
          minLength: 1
        nonce:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - id_token
      - nonce
    LinkedAccount:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        id:
          type: string
          format: uuid
        connection_id:
          type: string
          format: uuid
        broker_id:
          type: string
        broker_name:
          type: string
        name:
          type: string
        type:
          type: string
        is_taxable:
          type: boolean
        currency:
          type: string
        cash_balance:
          type: string
          format: decimal
        mode:
          enum:
          - read_only
          - trading
          type: string
          x-spec-enum-id: 3a301fdebe2156ce
        connection_status:
          enum:
          - active
          - needs_reauth
          - revoked
          type: string
          x-spec-enum-id: 8ca8e6ecb72e7f79
        can_trade:
          type: boolean
        supports_trading:
          type: boolean
        supports_fractional_shares:
          type: boolean
      required:
      - broker_id
      - broker_name
      - can_trade
      - cash_balance
      - connection_id
      - connection_status
      - currency
      - id
      - is_taxable
      - mode
      - name
      - supports_fractional_shares
      - supports_trading
      - type
    LinkedAccountList:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LinkedAccount'
      required:
      - results
    LinkedConnection:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        id:
          type: string
          format: uuid
        broker_id:
          type: string
        broker_name:
          type: string
        mode:
          enum:
          - read_only
          - trading
          type: string
          x-spec-enum-id: 3a301fdebe2156ce
        status:
          enum:
          - active
          - needs_reauth
          - revoked
          type: string
          x-spec-enum-id: 8ca8e6ecb72e7f79
        supports_trading:
          type: boolean
        last_sync_at:
          type: string
          format: date-time
          nullable: true
        created_at:
          type: string
          format: date-time
        accounts:
          type: array
          items:
            $ref: '#/components/schemas/LinkedAccount'
      required:
      - accounts
      - broker_id
      - broker_name
      - created_at
      - id
      - last_sync_at
      - mode
      - status
      - supports_trading
    LinkedConnectionList:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LinkedConnection'
      required:
      - results
    ListCard:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        title:
          type: string
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ListCardRow'
      required:
      - rows
      - title
    ListCardRow:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        label:
          type: string
        value:
          type: string
        detail:
          type: string
        tone:
          enum:
          - neutral
          - gain
          - loss
          type: string
          x-spec-enum-id: 5246a95b0edd4c8a
        symbol:
          type: string
          nullable: true
      required:
      - detail
      - label
      - symbol
      - tone
      - value
    Message:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        role:
          enum:
          - user
          - assistant
          type: string
          x-spec-enum-id: 2e2e12641bb6632e
          readOnly: true
        status:
          enum:
          - pending
          - streaming
          - complete
          - failed
          type: string
          x-spec-enum-id: c3600c7fdb302406
          readOnly: true
        revision:
          type: integer
          readOnly: true
          description: Increases with every change.
        text:
          type: string
          readOnly: true
          description: Plain text. A complete answer ends with the disclaimer.
        symbols:
          type: array
          items:
            type: string
          readOnly: true
        period:
          type: string
          readOnly: true
          nullable: true
        follow_ups:
          type: array
          items:
            type: string
          readOnly: true
        conversation_id:
          type: string
          format: uuid
        question_id:
          type: string
          format: uuid
          nullable: true
          description: Null for a question and for a recap.
        error_code:
          enum:
          - timeout
          - assistant_error
          - null
          type: string
          x-spec-enum-id: ce40857562497a98
          nullable: true
        intent:
          enum:
          - portfolio_summary
          - performance
          - concentration
          - risk
          - daily_movers
          - weekly_changes
          - holding_position
          - holding_options
          - analyst_view
          - ticker_research
          - earnings
          - dividends
          - goal_progress
          - basket_status
          - activity_history
          - definition
          - create_alert
          - trade_request
          - unsupported
          - clarification
          - null
          type: string
          x-spec-enum-id: 094de0174ff2335b
          nullable: true
        sections:
          type: array
          items:
            $ref: '#/components/schemas/AnswerSection'
          readOnly: true
        options:
          type: array
          items:
            $ref: '#/components/schemas/AnswerOption'
          readOnly: true
        steps:
          type: array
          items:
            $ref: '#/components/schemas/ReasoningStep'
          readOnly: true
        reasoning:
          type: string
          description: The steps as plain text, one a line.
          readOnly: true
        sources:
          type: array
          items:
            $ref: '#/components/schemas/AnswerSource'
          readOnly: true
        disclaimer:
          type: string
          nullable: true
          readOnly: true
      required:
      - conversation_id
      - created_at
      - disclaimer
      - error_code
      - follow_ups
      - id
      - intent
      - options
      - period
      - question_id
      - reasoning
      - revision
      - role
      - sections
      - sources
      - status
      - steps
      - symbols
      - text
    PaginatedConversationList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Conversation'
        next:
          type: string
          nullable: true
    PaginatedMessageList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        next:
          type: string
          nullable: true
    PatchedPreferencesRequest:
      type: object
      properties:
        display_currency:
          type: string
          minLength: 1
          maxLength: 3
        time_zone:
          type: string
          minLength: 1
    ProgressCard:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ProgressCardRow'
      required:
      - rows
    ProgressCardRow:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        label:
          type: string
        detail:
          type: string
        progress:
          type: string
          format: decimal
      required:
      - detail
      - label
      - progress
    PushTokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 1024
          pattern: ^[!-~]+$
        platform:
          enum:
          - ios
          - android
          type: string
          x-spec-enum-id: 1adac1a0e8d1116f
      required:
      - platform
      - token
    ReasoningStep:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        title:
          type: string
        detail:
          type: string
      required:
      - detail
      - title
    RefreshTokenRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
      required:
      - refresh
    SessionTokens:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        access:
          type: string
        refresh:
          type: string
      required:
      - access
      - refresh
    SignOutRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
        push_token:
          type: string
          nullable: true
          minLength: 1
      required:
      - refresh
    SocketAuthentication:
      type: object
      description: The first frame that the client sends on /socket.
      properties:
        type:
          enum:
          - authenticate
          type: string
          x-spec-enum-id: 2df79ccf365de462
        access_token:
          type: string
      required:
      - access_token
      - type
    SocketMessageEvent:
      type: object
      description: An answer changed. The event carries the whole message; the one
        with the highest revision is current.
      properties:
        type:
          enum:
          - message
          type: string
          x-spec-enum-id: f8c937fa2876a791
        conversation:
          $ref: '#/components/schemas/Conversation'
        message:
          $ref: '#/components/schemas/Message'
      required:
      - conversation
      - message
      - type
    SocketReadyEvent:
      type: object
      description: The socket is authenticated, and every later change is delivered.
      properties:
        type:
          enum:
          - ready
          type: string
          x-spec-enum-id: d28c4d24a671a61e
      required:
      - type
    StartBrokerLoginRequest:
      type: object
      properties:
        broker_id:
          type: string
          minLength: 1
          maxLength: 80
        mode:
          enum:
          - read_only
          - trading
          type: string
          x-spec-enum-id: 9c7920402c274092
          default: read_only
        connection_id:
          type: string
          format: uuid
          description: Set to repair or upgrade that connection.
      required:
      - broker_id
    WeightsCard:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        title:
          type: string
        limit:
          type: string
          format: decimal
          nullable: true
        rows:
          type: array
          items:
            $ref: '#/components/schemas/WeightsCardRow'
      required:
      - limit
      - rows
      - title
    WeightsCardRow:
      type: object
      description: Serializes Meta.dataclass. Every field is required in the schema,
        also where the dataclass has a default.
      properties:
        label:
          type: string
        symbol:
          type: string
          nullable: true
        weight:
          type: string
          format: decimal
        is_above_limit:
          type: boolean
      required:
      - is_above_limit
      - label
      - symbol
      - weight
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
