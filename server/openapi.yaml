openapi: 3.0.3
info:
  title: Plainstake API
  version: 1.1.0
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
              $ref: '#/components/schemas/AppleCredentialRequest'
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
              $ref: '#/components/schemas/RefreshTokenRequest'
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
  /baskets:
    get:
      operationId: listBaskets
      tags:
      - baskets
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BasketList'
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
      operationId: createBasket
      tags:
      - baskets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BasketInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BasketDetail'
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
  /baskets/{basket_id}:
    get:
      operationId: getBasket
      parameters:
      - in: path
        name: basket_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - baskets
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BasketDetail'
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
    put:
      operationId: updateBasket
      parameters:
      - in: path
        name: basket_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - baskets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BasketInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BasketDetail'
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
      operationId: deleteBasket
      parameters:
      - in: path
        name: basket_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - baskets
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
  /baskets/{basket_id}/investment:
    get:
      operationId: previewInvestment
      parameters:
      - in: query
        name: amount
        schema:
          type: string
          format: decimal
        description: In the account's currency.
        required: true
      - in: path
        name: basket_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - baskets
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvestmentProposal'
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
      operationId: createInvestmentOrders
      parameters:
      - in: path
        name: basket_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - baskets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvestmentAmountRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderBatchDetail'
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
  /baskets/{basket_id}/performance:
    get:
      operationId: getBasketPerformance
      parameters:
      - in: path
        name: basket_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: period
        schema:
          enum:
          - 1W
          - 1M
          - YTD
          - 1Y
          - ALL
          type: string
          x-spec-enum-id: a2bddefb8cc0793a
          default: 1Y
          minLength: 1
      tags:
      - baskets
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BasketPerformance'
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
  /baskets/{basket_id}/plan:
    put:
      operationId: saveRecurringPlan
      parameters:
      - in: path
        name: basket_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - baskets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecurringPlanInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BasketDetail'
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
      operationId: deleteRecurringPlan
      parameters:
      - in: path
        name: basket_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - baskets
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
  /baskets/{basket_id}/plan/preview:
    get:
      operationId: previewRecurringPlan
      parameters:
      - in: query
        name: account_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: basket_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: day
        schema:
          type: integer
        description: 1 (Monday) to 7 if weekly; 1 to 31 if monthly.
        required: true
      - in: query
        name: frequency
        schema:
          enum:
          - weekly
          - monthly
          type: string
          x-spec-enum-id: a4654523283ec9db
          minLength: 1
        required: true
      tags:
      - baskets
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecurringPlanPreview'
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
  /baskets/{basket_id}/plan/status:
    put:
      operationId: setRecurringPlanStatus
      parameters:
      - in: path
        name: basket_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - baskets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlanStatusRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BasketDetail'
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
  /baskets/{basket_id}/rebalance:
    get:
      operationId: getRebalance
      parameters:
      - in: path
        name: basket_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - baskets
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RebalanceProposal'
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
      operationId: createRebalanceOrders
      parameters:
      - in: path
        name: basket_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - baskets
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderBatchDetail'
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
      operationId: discardSecondStep
      parameters:
      - in: path
        name: basket_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - baskets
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
  /baskets/assignable-shares:
    get:
      operationId: listAssignableShares
      parameters:
      - in: query
        name: account_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: basket_id
        schema:
          type: string
          format: uuid
        description: The basket being edited, whose own shares count.
      tags:
      - baskets
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssignableSharesList'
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
  /baskets/preview:
    post:
      operationId: previewBasketPerformance
      tags:
      - baskets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BasketPreviewRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BasketPerformance'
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
  /broker-logins/complete:
    post:
      operationId: completeBrokerLogin
      tags:
      - broker-logins
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CompleteBrokerLoginRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LinkedConnection'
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
  /connections/{connection_id}/dependents:
    get:
      operationId: getConnectionDependents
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
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConnectionDependents'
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
  /currencies:
    get:
      operationId: listCurrencies
      tags:
      - currencies
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DisplayCurrencyList'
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
  /goals:
    get:
      operationId: listGoals
      tags:
      - goals
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GoalList'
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
      operationId: createGoal
      tags:
      - goals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GoalRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GoalProgress'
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
  /goals/{goal_id}:
    put:
      operationId: updateGoal
      parameters:
      - in: path
        name: goal_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - goals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GoalRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GoalProgress'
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
      operationId: deleteGoal
      parameters:
      - in: path
        name: goal_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - goals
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
  /instruments:
    get:
      operationId: searchInstruments
      parameters:
      - in: query
        name: query
        schema:
          type: string
          default: ''
          maxLength: 80
        description: Blank lists the largest instruments.
      tags:
      - instruments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InstrumentList'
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
  /instruments/{symbol}:
    get:
      operationId: getInstrument
      parameters:
      - in: path
        name: symbol
        schema:
          type: string
        required: true
      tags:
      - instruments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InstrumentDetail'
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
  /instruments/{symbol}/chart:
    get:
      operationId: getInstrumentChart
      parameters:
      - in: query
        name: period
        schema:
          enum:
          - 1W
          - 1M
          - YTD
          - 1Y
          - ALL
          type: string
          x-spec-enum-id: a2bddefb8cc0793a
          default: 1Y
          minLength: 1
      - in: path
        name: symbol
        schema:
          type: string
        required: true
      tags:
      - instruments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceChart'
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
  /instruments/{symbol}/research:
    get:
      operationId: getResearchNotes
      parameters:
      - in: path
        name: symbol
        schema:
          type: string
        required: true
      tags:
      - instruments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ResearchNotes'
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
  /order-batches:
    get:
      operationId: listOrderBatches
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: stage
        schema:
          enum:
          - draft
          - placed
          type: string
          x-spec-enum-id: 232e2da432c547fe
          minLength: 1
        required: true
      tags:
      - order-batches
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOrderBatchSummaryList'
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
  /order-batches/{batch_id}:
    get:
      operationId: getOrderBatch
      parameters:
      - in: path
        name: batch_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - order-batches
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderBatchDetail'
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
  /order-batches/{batch_id}/discard:
    post:
      operationId: discardOrderBatch
      parameters:
      - in: path
        name: batch_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - order-batches
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderBatchDetail'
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
  /orders:
    post:
      operationId: createOrder
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateOrderRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderDetail'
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
  /orders/{order_id}:
    get:
      operationId: getOrder
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderDetail'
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
  /orders/{order_id}/cancel:
    post:
      operationId: cancelOrder
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderBatchDetail'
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
  /orders/confirm:
    post:
      operationId: confirmOrders
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConfirmOrdersRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderBatchDetail'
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
  /orders/context:
    get:
      operationId: getOrderContext
      parameters:
      - in: query
        name: symbol
        schema:
          type: string
          minLength: 1
          maxLength: 64
        required: true
      tags:
      - orders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderContext'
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
  /portfolio:
    get:
      operationId: getPortfolio
      parameters:
      - in: query
        name: account_id
        schema:
          type: string
          format: uuid
        description: Limits every figure to one account.
      tags:
      - portfolio
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Portfolio'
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
  /portfolio/concentration:
    get:
      operationId: getConcentrationDetail
      parameters:
      - in: query
        name: account_id
        schema:
          type: string
          format: uuid
        description: Limits every figure to one account.
      tags:
      - portfolio
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConcentrationDetail'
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
  /portfolio/holdings/{symbol}:
    get:
      operationId: getHolding
      parameters:
      - in: query
        name: account_id
        schema:
          type: string
          format: uuid
        description: Limits every figure to one account.
      - in: path
        name: symbol
        schema:
          type: string
        required: true
      tags:
      - portfolio
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HoldingDetail'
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
  /portfolio/holdings/{symbol}/performance:
    get:
      operationId: getHoldingPerformance
      parameters:
      - in: query
        name: account_id
        schema:
          type: string
          format: uuid
        description: Limits every figure to one account.
      - in: query
        name: first_date
        schema:
          type: string
          format: date
        description: Replaces period with the range from this date on.
      - in: query
        name: period
        schema:
          enum:
          - 1W
          - 1M
          - YTD
          - 1Y
          - ALL
          type: string
          x-spec-enum-id: a2bddefb8cc0793a
          default: 1Y
          minLength: 1
      - in: path
        name: symbol
        schema:
          type: string
        required: true
      tags:
      - portfolio
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HoldingPerformance'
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
  /portfolio/movers:
    get:
      operationId: getDailyMovers
      parameters:
      - in: query
        name: account_id
        schema:
          type: string
          format: uuid
        description: Limits every figure to one account.
      tags:
      - portfolio
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DailyMovers'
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
  /portfolio/performance:
    get:
      operationId: getPerformance
      parameters:
      - in: query
        name: account_id
        schema:
          type: string
          format: uuid
        description: Limits every figure to one account.
      - in: query
        name: first_date
        schema:
          type: string
          format: date
        description: Replaces period with the range from this date on.
      - in: query
        name: period
        schema:
          enum:
          - 1W
          - 1M
          - YTD
          - 1Y
          - ALL
          type: string
          x-spec-enum-id: a2bddefb8cc0793a
          default: 1Y
          minLength: 1
      tags:
      - portfolio
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Performance'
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
  /portfolio/performance/detail:
    get:
      operationId: getPerformanceDetail
      parameters:
      - in: query
        name: account_id
        schema:
          type: string
          format: uuid
        description: Limits every figure to one account.
      - in: query
        name: first_date
        schema:
          type: string
          format: date
        description: Replaces period with the range from this date on.
      - in: query
        name: period
        schema:
          enum:
          - 1W
          - 1M
          - YTD
          - 1Y
          - ALL
          type: string
          x-spec-enum-id: a2bddefb8cc0793a
          default: 1Y
          minLength: 1
      tags:
      - portfolio
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PerformanceDetail'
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
  /portfolio/week:
    get:
      operationId: getWeekSummary
      parameters:
      - in: query
        name: account_id
        schema:
          type: string
          format: uuid
        description: Limits every figure to one account.
      tags:
      - portfolio
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WeekSummary'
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
  /suggestions:
    get:
      operationId: listSuggestions
      tags:
      - suggestions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SuggestionList'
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
  /sync:
    post:
      operationId: syncConnections
      description: Read every active connection now. A failure shows in the portfolio's
        notices and connections.
      tags:
      - sync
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
  /themes:
    get:
      operationId: listThemes
      tags:
      - themes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThemeList'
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
  /themes/{theme_id}:
    get:
      operationId: getTheme
      parameters:
      - in: path
        name: theme_id
        schema:
          type: string
        required: true
      tags:
      - themes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThemeDetail'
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
  /themes/match:
    post:
      operationId: matchTheme
      tags:
      - themes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ThemeTextRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThemeMatch'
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
components:
  schemas:
    AccountPosition:
      type: object
      properties:
        account_id:
          type: string
          format: uuid
        account_name:
          type: string
        account_type:
          type: string
        broker_name:
          type: string
        can_trade:
          type: boolean
        quantity:
          type: string
          format: decimal
        value:
          type: string
          format: decimal
          nullable: true
        cost_basis:
          type: string
          format: decimal
          nullable: true
        gain:
          type: string
          format: decimal
          nullable: true
      required:
      - account_id
      - account_name
      - account_type
      - broker_name
      - can_trade
      - cost_basis
      - gain
      - quantity
      - value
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
      properties:
        needs_confirmation:
          type: boolean
        reason:
          enum:
          - not_understood
          - existing_alert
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
          x-spec-enum-id: 90a30f4f1a8240ee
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
        trading_day:
          type: string
          format: date
          nullable: true
        distance:
          type: string
          format: decimal
          nullable: true
        is_condition_met:
          type: boolean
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
      - price
      - schedule
      - source_text
      - status
      - symbol
      - threshold
      - trading_day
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
    AllocationSlice:
      type: object
      properties:
        kind:
          enum:
          - sector
          - funds
          - unknown
          - cash
          type: string
          x-spec-enum-id: f5c5b731c44d2a37
        sector:
          type: string
          nullable: true
        value:
          type: string
          format: decimal
        weight:
          type: string
          format: decimal
      required:
      - kind
      - sector
      - value
      - weight
    AnalystRangeCard:
      type: object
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
    AnalystTargets:
      type: object
      properties:
        symbol:
          type: string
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
        analyst_count:
          type: integer
          nullable: true
        source:
          type: string
        as_of_date:
          type: string
          format: date
      required:
      - analyst_count
      - as_of_date
      - rating
      - source
      - symbol
      - target_high
      - target_low
      - target_mean
    AnswerAction:
      type: object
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
        argument_for:
          type: string
        argument_against:
          type: string
        tax_note:
          type: string
          nullable: true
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
      - argument_against
      - argument_for
      - badge
      - cash_change
      - currency
      - order_actions
      - quantity
      - realized_gain
      - reasoning
      - summary
      - symbol
      - tax_note
      - title
      - weight_after
    AnswerSection:
      type: object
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
    AppleCredentialRequest:
      type: object
      properties:
        id_token:
          type: string
          minLength: 1
        nonce:
          type: string
          minLength: 1
          maxLength: 256
        authorization_code:
          type: string
          minLength: 1
          description: Exchanged for the token that is revoked when the user is deleted.
      required:
      - id_token
      - nonce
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
    AssignableShares:
      type: object
      properties:
        symbol:
          type: string
        held_quantity:
          type: string
          format: decimal
        assignable_quantity:
          type: string
          format: decimal
      required:
      - assignable_quantity
      - held_quantity
      - symbol
    AssignableSharesList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AssignableShares'
      required:
      - results
    BasketDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        theme:
          type: string
        created_at:
          type: string
          format: date-time
        account:
          allOf:
          - $ref: '#/components/schemas/LinkedAccount'
          nullable: true
        currency:
          type: string
        fx_rate_date:
          type: string
          format: date
          nullable: true
        value:
          type: string
          format: decimal
          nullable: true
        has_holdings:
          type: boolean
        is_off_target:
          type: boolean
        items:
          type: array
          items:
            $ref: '#/components/schemas/BasketItemDetail'
        plan:
          allOf:
          - $ref: '#/components/schemas/RecurringPlanDetail'
          nullable: true
        pending_batches:
          type: array
          items:
            $ref: '#/components/schemas/PendingBatch'
      required:
      - account
      - created_at
      - currency
      - fx_rate_date
      - has_holdings
      - id
      - is_off_target
      - items
      - name
      - pending_batches
      - plan
      - theme
      - value
    BasketInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        theme:
          type: string
          maxLength: 300
        account_id:
          type: string
          format: uuid
          nullable: true
        include_owned_shares:
          type: boolean
          default: false
          description: Whether items also take the account's shares that are in no
            basket.
        items:
          type: array
          items:
            $ref: '#/components/schemas/BasketItemInputRequest'
      required:
      - account_id
      - items
      - name
    BasketItemDetail:
      type: object
      properties:
        symbol:
          type: string
        name:
          type: string
        target_weight:
          type: string
          format: decimal
        actual_weight:
          type: string
          format: decimal
          nullable: true
        assigned_quantity:
          type: string
          format: decimal
        unassigned_quantity:
          type: string
          format: decimal
        value:
          type: string
          format: decimal
          nullable: true
      required:
      - actual_weight
      - assigned_quantity
      - name
      - symbol
      - target_weight
      - unassigned_quantity
      - value
    BasketItemInputRequest:
      type: object
      properties:
        symbol:
          type: string
          minLength: 1
          maxLength: 64
        target_weight:
          type: string
          format: decimal
          description: 'A fraction: 0.25 is 25%.'
        assigned_quantity:
          type: string
          format: decimal
          description: Owned shares that count for the basket. If absent, include_owned_shares
            decides.
      required:
      - symbol
      - target_weight
    BasketList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/BasketSummary'
      required:
      - results
    BasketPerformance:
      type: object
      properties:
        start_date:
          type: string
          format: date
        is_partial_period:
          type: boolean
        basket_return:
          type: number
          format: double
          nullable: true
        benchmark_return:
          type: number
          format: double
          nullable: true
        points:
          type: array
          items:
            $ref: '#/components/schemas/BasketPerformancePoint'
      required:
      - basket_return
      - benchmark_return
      - is_partial_period
      - points
      - start_date
    BasketPerformancePoint:
      type: object
      properties:
        date:
          type: string
          format: date
        basket_return:
          type: number
          format: double
        benchmark_return:
          type: number
          format: double
      required:
      - basket_return
      - benchmark_return
      - date
    BasketPreviewRequest:
      type: object
      properties:
        period:
          enum:
          - 1W
          - 1M
          - YTD
          - 1Y
          - ALL
          type: string
          x-spec-enum-id: a2bddefb8cc0793a
          default: 1Y
        items:
          type: array
          items:
            $ref: '#/components/schemas/BasketItemInputRequest'
      required:
      - items
    BasketSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        theme:
          type: string
        item_count:
          type: integer
        currency:
          type: string
        fx_rate_date:
          type: string
          format: date
          nullable: true
        value:
          type: string
          format: decimal
          nullable: true
        is_off_target:
          type: boolean
        basket_return:
          type: number
          format: double
          nullable: true
        benchmark_return:
          type: number
          format: double
          nullable: true
      required:
      - basket_return
      - benchmark_return
      - currency
      - fx_rate_date
      - id
      - is_off_target
      - item_count
      - name
      - theme
      - value
    Broker:
      type: object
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
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Broker'
      required:
      - results
    ChartCard:
      type: object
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
    CompanyExposure:
      type: object
      properties:
        symbol:
          type: string
        name:
          type: string
        sector:
          type: string
          nullable: true
        value:
          type: string
          format: decimal
        weight:
          type: string
          format: decimal
        direct_value:
          type: string
          format: decimal
        direct_weight:
          type: string
          format: decimal
        funds:
          type: array
          items:
            $ref: '#/components/schemas/FundExposure'
      required:
      - direct_value
      - direct_weight
      - funds
      - name
      - sector
      - symbol
      - value
      - weight
    CompleteBrokerLoginRequest:
      type: object
      properties:
        callback_url:
          type: string
          minLength: 1
          description: Where the hosted login ended.
          maxLength: 8192
      required:
      - callback_url
    Concentration:
      type: object
      properties:
        top_position:
          allOf:
          - $ref: '#/components/schemas/PositionWeight'
          nullable: true
        top_sector:
          allOf:
          - $ref: '#/components/schemas/AllocationSlice'
          nullable: true
        slices:
          type: array
          items:
            $ref: '#/components/schemas/AllocationSlice'
        warnings:
          type: array
          items:
            $ref: '#/components/schemas/ConcentrationWarning'
        position_limit:
          type: string
          format: decimal
        sector_limit:
          type: string
          format: decimal
      required:
      - position_limit
      - sector_limit
      - slices
      - top_position
      - top_sector
      - warnings
    ConcentrationDetail:
      type: object
      properties:
        currency:
          type: string
        fx_rate_date:
          type: string
          format: date
          nullable: true
        total_value:
          type: string
          format: decimal
        concentration:
          $ref: '#/components/schemas/Concentration'
        positions:
          type: array
          items:
            $ref: '#/components/schemas/PositionWeight'
        look_through:
          $ref: '#/components/schemas/LookThrough'
        risk:
          $ref: '#/components/schemas/PortfolioRisk'
      required:
      - concentration
      - currency
      - fx_rate_date
      - look_through
      - positions
      - risk
      - total_value
    ConcentrationWarning:
      type: object
      properties:
        kind:
          enum:
          - position
          - sector
          type: string
          x-spec-enum-id: 7224ea6c2294c613
        name:
          type: string
        weight:
          type: string
          format: decimal
        limit:
          type: string
          format: decimal
        is_fund:
          type: boolean
      required:
      - is_fund
      - kind
      - limit
      - name
      - weight
    ConfirmOrdersRequest:
      type: object
      properties:
        order_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 30
          minItems: 1
      required:
      - order_ids
    ConnectionDependents:
      type: object
      properties:
        basket_names:
          type: array
          items:
            type: string
        plan_basket_names:
          type: array
          items:
            type: string
        open_order_count:
          type: integer
        goal_names:
          type: array
          items:
            type: string
      required:
      - basket_names
      - goal_names
      - open_order_count
      - plan_basket_names
    Contribution:
      type: object
      properties:
        symbol:
          type: string
        name:
          type: string
        gain:
          type: string
          format: decimal
        income:
          type: string
          format: decimal
        opening_value:
          type: string
          format: decimal
        closing_value:
          type: string
          format: decimal
        price_return:
          type: number
          format: double
          nullable: true
      required:
      - closing_value
      - gain
      - income
      - name
      - opening_value
      - price_return
      - symbol
    ContributionsCard:
      type: object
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
    CreateOrderRequest:
      type: object
      properties:
        account_id:
          type: string
          format: uuid
        symbol:
          type: string
          minLength: 1
          maxLength: 64
        side:
          enum:
          - buy
          - sell
          type: string
          x-spec-enum-id: ea8bf887c1c910cf
        quantity:
          type: string
          format: decimal
        amount:
          type: string
          format: decimal
          description: In the account's currency.
      required:
      - account_id
      - side
      - symbol
    CurrentUser:
      type: object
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
    DailyMovers:
      type: object
      properties:
        currency:
          type: string
        fx_rate_date:
          type: string
          format: date
          nullable: true
        trading_day:
          type: string
          format: date
        day_change:
          type: string
          format: decimal
        day_return:
          type: number
          format: double
        benchmark_return:
          type: number
          format: double
          nullable: true
        movers:
          type: array
          items:
            $ref: '#/components/schemas/Mover'
        other_amount:
          type: string
          format: decimal
      required:
      - benchmark_return
      - currency
      - day_change
      - day_return
      - fx_rate_date
      - movers
      - other_amount
      - trading_day
    DisplayCurrency:
      type: object
      properties:
        code:
          type: string
        name:
          type: string
        symbol:
          type: string
        rate:
          type: string
          format: decimal
        rate_date:
          type: string
          format: date
          nullable: true
      required:
      - code
      - name
      - rate
      - rate_date
      - symbol
    DisplayCurrencyList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DisplayCurrency'
      required:
      - results
    DraftTotals:
      type: object
      properties:
        available_cash:
          type: string
          format: decimal
          nullable: true
        budget:
          type: string
          format: decimal
          nullable: true
        estimated_cost:
          type: string
          format: decimal
        estimated_proceeds:
          type: string
          format: decimal
        cash_afterwards:
          type: string
          format: decimal
          nullable: true
        priced_at:
          type: string
          format: date-time
      required:
      - available_cash
      - budget
      - cash_afterwards
      - estimated_cost
      - estimated_proceeds
      - priced_at
    EarningsDate:
      type: object
      properties:
        symbol:
          type: string
        date:
          type: string
          format: date
        timing:
          enum:
          - before_open
          - after_close
          - unknown
          type: string
          x-spec-enum-id: b9caaa4e23de7faa
      required:
      - date
      - symbol
      - timing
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
    FundConstituent:
      type: object
      properties:
        symbol:
          type: string
        name:
          type: string
          nullable: true
        weight:
          type: string
          format: decimal
      required:
      - name
      - symbol
      - weight
    FundExposure:
      type: object
      properties:
        symbol:
          type: string
        name:
          type: string
        weight_in_fund:
          type: string
          format: decimal
        value:
          type: string
          format: decimal
        weight:
          type: string
          format: decimal
      required:
      - name
      - symbol
      - value
      - weight
      - weight_in_fund
    GoalAccount:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        value:
          type: string
          format: decimal
          nullable: true
      required:
      - id
      - name
      - value
    GoalList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/GoalProgress'
      required:
      - results
    GoalProgress:
      type: object
      properties:
        status:
          enum:
          - in_progress
          - reached
          - overdue
          type: string
          x-spec-enum-id: 52b5b7babf7bdda0
        months_left:
          type: integer
        progress:
          type: string
          format: decimal
          nullable: true
        remaining_amount:
          type: string
          format: decimal
          nullable: true
        monthly_amount:
          type: string
          format: decimal
          nullable: true
        id:
          type: string
          format: uuid
        name:
          type: string
        currency:
          type: string
        target_amount:
          type: string
          format: decimal
        target_date:
          type: string
          format: date
        current_amount:
          type: string
          format: decimal
          nullable: true
        accounts:
          type: array
          items:
            $ref: '#/components/schemas/GoalAccount'
        overlapping_goal_names:
          type: array
          items:
            type: string
      required:
      - accounts
      - currency
      - current_amount
      - id
      - monthly_amount
      - months_left
      - name
      - overlapping_goal_names
      - progress
      - remaining_amount
      - status
      - target_amount
      - target_date
    GoalRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        target_amount:
          type: string
          format: decimal
        target_date:
          type: string
          format: date
        account_ids:
          type: array
          items:
            type: string
            format: uuid
      required:
      - account_ids
      - name
      - target_amount
      - target_date
    HoldingDetail:
      type: object
      properties:
        currency:
          type: string
        fx_rate_date:
          type: string
          format: date
          nullable: true
        trading_day:
          type: string
          format: date
        position:
          $ref: '#/components/schemas/Position'
        average_cost:
          type: string
          format: decimal
          nullable: true
        is_above_limit:
          type: boolean
        has_market_data:
          type: boolean
        can_trade:
          type: boolean
        accounts:
          type: array
          items:
            $ref: '#/components/schemas/AccountPosition'
      required:
      - accounts
      - average_cost
      - can_trade
      - currency
      - fx_rate_date
      - has_market_data
      - is_above_limit
      - position
      - trading_day
    HoldingPerformance:
      type: object
      properties:
        currency:
          type: string
        symbol:
          type: string
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
        is_partial_period:
          type: boolean
        contribution:
          allOf:
          - $ref: '#/components/schemas/Contribution'
          nullable: true
        total_return:
          type: number
          format: double
          nullable: true
        benchmark_return:
          type: number
          format: double
      required:
      - benchmark_return
      - contribution
      - currency
      - end_date
      - is_partial_period
      - start_date
      - symbol
      - total_return
    HostedLogin:
      type: object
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
    InstrumentDetail:
      type: object
      properties:
        profile:
          $ref: '#/components/schemas/InstrumentProfile'
        quote:
          allOf:
          - $ref: '#/components/schemas/InstrumentQuote'
          nullable: true
        is_market_open:
          type: boolean
        year_low:
          type: string
          format: decimal
          nullable: true
        year_high:
          type: string
          format: decimal
          nullable: true
        dividend_yield:
          type: string
          format: decimal
          nullable: true
        analyst_view:
          allOf:
          - $ref: '#/components/schemas/AnalystTargets'
          nullable: true
        analyst_upside:
          type: string
          format: decimal
          nullable: true
        next_earnings:
          allOf:
          - $ref: '#/components/schemas/EarningsDate'
          nullable: true
        constituents:
          allOf:
          - $ref: '#/components/schemas/TopConstituents'
          nullable: true
        news:
          type: array
          items:
            $ref: '#/components/schemas/NewsItem'
      required:
      - analyst_upside
      - analyst_view
      - constituents
      - dividend_yield
      - is_market_open
      - news
      - next_earnings
      - profile
      - quote
      - year_high
      - year_low
    InstrumentList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/InstrumentSummary'
      required:
      - results
    InstrumentProfile:
      type: object
      properties:
        symbol:
          type: string
        name:
          type: string
        short_name:
          type: string
        asset_type:
          enum:
          - stock
          - etf
          - fund
          - other
          type: string
          x-spec-enum-id: c060860cb9313231
        currency:
          type: string
        sector:
          type: string
          nullable: true
        description:
          type: string
          nullable: true
        industry:
          type: string
          nullable: true
        exchange:
          type: string
          nullable: true
        market_cap:
          type: string
          format: decimal
          nullable: true
        price_earnings_ratio:
          type: string
          format: decimal
          nullable: true
        expense_ratio:
          type: string
          format: decimal
          nullable: true
      required:
      - asset_type
      - currency
      - description
      - exchange
      - expense_ratio
      - industry
      - market_cap
      - name
      - price_earnings_ratio
      - sector
      - short_name
      - symbol
    InstrumentQuote:
      type: object
      properties:
        price:
          type: string
          format: decimal
        day_change:
          type: string
          format: decimal
          nullable: true
        day_return:
          type: string
          format: decimal
          nullable: true
        as_of:
          type: string
          format: date-time
        trading_day:
          type: string
          format: date
        is_stale:
          type: boolean
      required:
      - as_of
      - day_change
      - day_return
      - is_stale
      - price
      - trading_day
    InstrumentSummary:
      type: object
      properties:
        symbol:
          type: string
        name:
          type: string
        short_name:
          type: string
        asset_type:
          enum:
          - stock
          - etf
          - fund
          - other
          type: string
          x-spec-enum-id: c060860cb9313231
        currency:
          type: string
        sector:
          type: string
          nullable: true
      required:
      - asset_type
      - currency
      - name
      - sector
      - short_name
      - symbol
    InvestmentAmountRequest:
      type: object
      properties:
        amount:
          type: string
          format: decimal
          description: In the account's currency.
      required:
      - amount
    InvestmentProposal:
      type: object
      properties:
        account:
          $ref: '#/components/schemas/LinkedAccount'
        restriction:
          enum:
          - connection_read_only
          - connection_needs_reauth
          - connection_removed
          - null
          type: string
          x-spec-enum-id: '7315283086628259'
          nullable: true
        currency:
          type: string
        available_cash:
          type: string
          format: decimal
        estimated_cost:
          type: string
          format: decimal
        estimated_proceeds:
          type: string
          format: decimal
        trades:
          type: array
          items:
            $ref: '#/components/schemas/ProposedTrade'
        minimum_amount:
          type: string
          format: decimal
        uninvested_amount:
          type: string
          format: decimal
      required:
      - account
      - available_cash
      - currency
      - estimated_cost
      - estimated_proceeds
      - minimum_amount
      - restriction
      - trades
      - uninvested_amount
    LinkedAccount:
      type: object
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
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LinkedAccount'
      required:
      - results
    LinkedConnection:
      type: object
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
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LinkedConnection'
      required:
      - results
    ListCard:
      type: object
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
    LookThrough:
      type: object
      properties:
        companies:
          type: array
          items:
            $ref: '#/components/schemas/CompanyExposure'
        slices:
          type: array
          items:
            $ref: '#/components/schemas/AllocationSlice'
        uncovered_weight:
          type: string
          format: decimal
        as_of:
          type: string
          format: date
          nullable: true
      required:
      - as_of
      - companies
      - slices
      - uncovered_weight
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
    MoveEvent:
      type: object
      properties:
        kind:
          enum:
          - news
          - earnings
          - ex_dividend
          - split
          type: string
          x-spec-enum-id: 0b812338068daaba
        date:
          type: string
          format: date
        title:
          type: string
          nullable: true
        publisher:
          type: string
          nullable: true
        url:
          type: string
          nullable: true
        amount:
          type: string
          format: decimal
          nullable: true
      required:
      - amount
      - date
      - kind
      - publisher
      - title
      - url
    MoveExplanation:
      type: object
      properties:
        beta:
          type: number
          format: double
          nullable: true
        market_return:
          type: number
          format: double
          nullable: true
        own_return:
          type: number
          format: double
          nullable: true
        market_amount:
          type: string
          format: decimal
          nullable: true
        own_amount:
          type: string
          format: decimal
          nullable: true
        events:
          type: array
          items:
            $ref: '#/components/schemas/MoveEvent'
      required:
      - beta
      - events
      - market_amount
      - market_return
      - own_amount
      - own_return
    Mover:
      type: object
      properties:
        symbol:
          type: string
        name:
          type: string
        amount:
          type: string
          format: decimal
        quantity:
          type: string
          format: decimal
        price:
          type: string
          format: decimal
          nullable: true
        price_change:
          type: string
          format: decimal
          nullable: true
        price_currency:
          type: string
        day_return:
          type: number
          format: double
          nullable: true
        is_traded_today:
          type: boolean
        explanation:
          allOf:
          - $ref: '#/components/schemas/MoveExplanation'
          nullable: true
      required:
      - amount
      - day_return
      - explanation
      - is_traded_today
      - name
      - price
      - price_change
      - price_currency
      - quantity
      - symbol
    NewsItem:
      type: object
      properties:
        symbol:
          type: string
        title:
          type: string
        publisher:
          type: string
        date:
          type: string
          format: date
        summary:
          type: string
        url:
          type: string
          nullable: true
      required:
      - date
      - publisher
      - summary
      - symbol
      - title
      - url
    OrderAccount:
      type: object
      properties:
        account:
          $ref: '#/components/schemas/LinkedAccount'
        restriction:
          enum:
          - connection_read_only
          - connection_needs_reauth
          - connection_removed
          - null
          type: string
          x-spec-enum-id: '7315283086628259'
          nullable: true
        available_cash:
          type: string
          format: decimal
        sellable_quantity:
          type: string
          format: decimal
        price:
          type: string
          format: decimal
          nullable: true
      required:
      - account
      - available_cash
      - price
      - restriction
      - sellable_quantity
    OrderBatchDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - manual
          - rebalance
          - second_step
          - investment
          - recurring
          type: string
          x-spec-enum-id: 7aed526999c5e0ec
        basket_name:
          type: string
          nullable: true
        account_id:
          type: string
          format: uuid
          nullable: true
        broker_name:
          type: string
        account_name:
          type: string
        currency:
          type: string
        created_at:
          type: string
          format: date-time
        confirmed_at:
          type: string
          format: date-time
          nullable: true
        orders:
          type: array
          items:
            $ref: '#/components/schemas/OrderDetail'
        connection_id:
          type: string
          format: uuid
          nullable: true
        restriction:
          enum:
          - connection_read_only
          - connection_needs_reauth
          - connection_removed
          - null
          type: string
          x-spec-enum-id: '7315283086628259'
          nullable: true
        is_in_progress:
          type: boolean
        is_taxable:
          type: boolean
        has_second_step:
          type: boolean
        is_market_open:
          type: boolean
        next_open_at:
          type: string
          format: date-time
          nullable: true
        draft_totals:
          allOf:
          - $ref: '#/components/schemas/DraftTotals'
          nullable: true
        replaced_orders:
          type: array
          items:
            $ref: '#/components/schemas/OrderDetail'
      required:
      - account_id
      - account_name
      - basket_name
      - broker_name
      - confirmed_at
      - connection_id
      - created_at
      - currency
      - draft_totals
      - has_second_step
      - id
      - is_in_progress
      - is_market_open
      - is_taxable
      - kind
      - next_open_at
      - orders
      - replaced_orders
      - restriction
    OrderBatchSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - manual
          - rebalance
          - second_step
          - investment
          - recurring
          type: string
          x-spec-enum-id: 7aed526999c5e0ec
        basket_name:
          type: string
          nullable: true
        account_id:
          type: string
          format: uuid
          nullable: true
        broker_name:
          type: string
        account_name:
          type: string
        currency:
          type: string
        created_at:
          type: string
          format: date-time
        confirmed_at:
          type: string
          format: date-time
          nullable: true
        orders:
          type: array
          items:
            $ref: '#/components/schemas/OrderDetail'
      required:
      - account_id
      - account_name
      - basket_name
      - broker_name
      - confirmed_at
      - created_at
      - currency
      - id
      - kind
      - orders
    OrderContext:
      type: object
      properties:
        symbol:
          type: string
        name:
          type: string
          nullable: true
        accounts:
          type: array
          items:
            $ref: '#/components/schemas/OrderAccount'
      required:
      - accounts
      - name
      - symbol
    OrderDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        batch_id:
          type: string
          format: uuid
        symbol:
          type: string
        side:
          enum:
          - buy
          - sell
          type: string
          x-spec-enum-id: 45125163f2e8a9b0
        quantity:
          type: string
          format: decimal
        estimated_price:
          type: string
          format: decimal
        estimated_value:
          type: string
          format: decimal
        estimated_realized_gain:
          type: string
          format: decimal
          nullable: true
        status:
          enum:
          - draft
          - confirmed
          - submitted
          - filled
          - rejected
          - cancelled
          - unknown
          type: string
          x-spec-enum-id: 34f3b42d1661b7e6
        status_reason:
          enum:
          - user_request
          - broker_decision
          - price_moved
          - insufficient_cash
          - insufficient_shares
          - superseded
          - trading_unavailable
          - connection_removed
          - submission_expired
          - no_response
          - null
          type: string
          x-spec-enum-id: 7871112b661eef93
          nullable: true
        rejection_reason:
          type: string
          nullable: true
        filled_quantity:
          type: string
          format: decimal
        average_fill_price:
          type: string
          format: decimal
          nullable: true
        filled_value:
          type: string
          format: decimal
        broker_order_id:
          type: string
          nullable: true
        events:
          type: array
          items:
            $ref: '#/components/schemas/OrderStatusChange'
      required:
      - average_fill_price
      - batch_id
      - broker_order_id
      - estimated_price
      - estimated_realized_gain
      - estimated_value
      - events
      - filled_quantity
      - filled_value
      - id
      - quantity
      - rejection_reason
      - side
      - status
      - status_reason
      - symbol
    OrderStatusChange:
      type: object
      properties:
        status:
          enum:
          - draft
          - confirmed
          - submitted
          - filled
          - rejected
          - cancelled
          - unknown
          type: string
          x-spec-enum-id: 34f3b42d1661b7e6
        filled_quantity:
          type: string
          format: decimal
        created_at:
          type: string
          format: date-time
      required:
      - created_at
      - filled_quantity
      - status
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
    PaginatedOrderBatchSummaryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OrderBatchSummary'
        next:
          type: string
          nullable: true
    PartialAccount:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        start_date:
          type: string
          format: date
      required:
      - id
      - name
      - start_date
    PartialMatch:
      type: object
      properties:
        topic:
          type: string
        matched_words:
          type: array
          items:
            type: string
      required:
      - matched_words
      - topic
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
    PendingBatch:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - manual
          - rebalance
          - second_step
          - investment
          - recurring
          type: string
          x-spec-enum-id: 7aed526999c5e0ec
        is_draft:
          type: boolean
      required:
      - id
      - is_draft
      - kind
    Performance:
      type: object
      properties:
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
        is_partial_period:
          type: boolean
        portfolio_return:
          type: number
          format: double
        benchmark_return:
          type: number
          format: double
        excess_return:
          type: number
          format: double
        points:
          type: array
          items:
            $ref: '#/components/schemas/PerformancePoint'
        partial_accounts:
          type: array
          items:
            $ref: '#/components/schemas/PartialAccount'
        history_progress:
          type: number
          format: double
          nullable: true
      required:
      - benchmark_return
      - end_date
      - excess_return
      - history_progress
      - is_partial_period
      - partial_accounts
      - points
      - portfolio_return
      - start_date
    PerformanceDetail:
      type: object
      properties:
        currency:
          type: string
        fx_rate_date:
          type: string
          format: date
          nullable: true
        performance:
          $ref: '#/components/schemas/Performance'
        opening_value:
          type: string
          format: decimal
        gain:
          type: string
          format: decimal
        net_flow:
          type: string
          format: decimal
        closing_value:
          type: string
          format: decimal
        benchmark_value:
          type: string
          format: decimal
        contributions:
          type: array
          items:
            $ref: '#/components/schemas/Contribution'
        other_gain:
          type: string
          format: decimal
      required:
      - benchmark_value
      - closing_value
      - contributions
      - currency
      - fx_rate_date
      - gain
      - net_flow
      - opening_value
      - other_gain
      - performance
    PerformancePoint:
      type: object
      properties:
        date:
          type: string
          format: date
        portfolio_return:
          type: number
          format: double
        benchmark_return:
          type: number
          format: double
      required:
      - benchmark_return
      - date
      - portfolio_return
    PlanStatusRequest:
      type: object
      properties:
        status:
          enum:
          - active
          - paused
          type: string
          x-spec-enum-id: 4b0c3a208b9cd280
      required:
      - status
    Portfolio:
      type: object
      properties:
        currency:
          type: string
        fx_rate_date:
          type: string
          format: date
          nullable: true
        trading_day:
          type: string
          format: date
        is_market_open:
          type: boolean
        as_of:
          type: string
          format: date-time
          nullable: true
        prices_as_of:
          type: string
          format: date-time
          nullable: true
        total_value:
          type: string
          format: decimal
        cash:
          type: string
          format: decimal
        cash_weight:
          type: string
          format: decimal
          nullable: true
        day_change:
          type: string
          format: decimal
        day_return:
          type: number
          format: double
        holdings:
          type: array
          items:
            $ref: '#/components/schemas/Position'
        concentration:
          $ref: '#/components/schemas/Concentration'
        accounts:
          type: array
          items:
            $ref: '#/components/schemas/PortfolioAccount'
        connections:
          type: array
          items:
            $ref: '#/components/schemas/PortfolioConnection'
        notices:
          type: array
          items:
            $ref: '#/components/schemas/PortfolioNotice'
        history_progress:
          type: number
          format: double
          nullable: true
      required:
      - accounts
      - as_of
      - cash
      - cash_weight
      - concentration
      - connections
      - currency
      - day_change
      - day_return
      - fx_rate_date
      - history_progress
      - holdings
      - is_market_open
      - notices
      - prices_as_of
      - total_value
      - trading_day
    PortfolioAccount:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        type:
          type: string
        connection_id:
          type: string
          format: uuid
        broker_name:
          type: string
        account_currency:
          type: string
        can_trade:
          type: boolean
        value:
          type: string
          format: decimal
          nullable: true
        cash:
          type: string
          format: decimal
          nullable: true
      required:
      - account_currency
      - broker_name
      - can_trade
      - cash
      - connection_id
      - id
      - name
      - type
      - value
    PortfolioConnection:
      type: object
      properties:
        id:
          type: string
          format: uuid
        broker_id:
          type: string
        broker_name:
          type: string
        status:
          enum:
          - active
          - needs_reauth
          - revoked
          type: string
          x-spec-enum-id: 8ca8e6ecb72e7f79
        last_sync_at:
          type: string
          format: date-time
          nullable: true
      required:
      - broker_id
      - broker_name
      - id
      - last_sync_at
      - status
    PortfolioNotice:
      type: object
      properties:
        kind:
          enum:
          - missing_price
          - stale_price
          - missing_rate
          - sync_failed
          type: string
          x-spec-enum-id: 7ff0663d6c1f5013
        names:
          type: array
          items:
            type: string
      required:
      - kind
      - names
    PortfolioRisk:
      type: object
      properties:
        start_date:
          type: string
          format: date
        statistics:
          $ref: '#/components/schemas/RiskStatistics'
        benchmark_statistics:
          $ref: '#/components/schemas/RiskStatistics'
        market_fall:
          type: number
          format: double
        market_fall_loss:
          type: string
          format: decimal
          nullable: true
        unmeasured_weight:
          type: string
          format: decimal
        positions:
          type: array
          items:
            $ref: '#/components/schemas/PositionRisk'
      required:
      - benchmark_statistics
      - market_fall
      - market_fall_loss
      - positions
      - start_date
      - statistics
      - unmeasured_weight
    Position:
      type: object
      properties:
        symbol:
          type: string
        name:
          type: string
        asset_type:
          enum:
          - stock
          - etf
          - fund
          - other
          type: string
          x-spec-enum-id: c060860cb9313231
        sector:
          type: string
          nullable: true
        quantity:
          type: string
          format: decimal
        multiplier:
          type: string
          format: decimal
        price:
          type: string
          format: decimal
          nullable: true
        price_currency:
          type: string
        is_price_stale:
          type: boolean
        value:
          type: string
          format: decimal
          nullable: true
        weight:
          type: string
          format: decimal
          nullable: true
        cost_basis:
          type: string
          format: decimal
          nullable: true
        gain:
          type: string
          format: decimal
          nullable: true
        gain_return:
          type: number
          format: double
          nullable: true
        day_change:
          type: string
          format: decimal
          nullable: true
        day_return:
          type: number
          format: double
          nullable: true
      required:
      - asset_type
      - cost_basis
      - day_change
      - day_return
      - gain
      - gain_return
      - is_price_stale
      - multiplier
      - name
      - price
      - price_currency
      - quantity
      - sector
      - symbol
      - value
      - weight
    PositionRisk:
      type: object
      properties:
        symbol:
          type: string
        name:
          type: string
        weight:
          type: string
          format: decimal
        statistics:
          $ref: '#/components/schemas/RiskStatistics'
      required:
      - name
      - statistics
      - symbol
      - weight
    PositionWeight:
      type: object
      properties:
        symbol:
          type: string
        name:
          type: string
        is_fund:
          type: boolean
        sector:
          type: string
          nullable: true
        value:
          type: string
          format: decimal
        weight:
          type: string
          format: decimal
      required:
      - is_fund
      - name
      - sector
      - symbol
      - value
      - weight
    PriceChart:
      type: object
      properties:
        symbol:
          type: string
        currency:
          type: string
        start_date:
          type: string
          format: date
          nullable: true
        is_partial_period:
          type: boolean
        price_return:
          type: number
          format: double
          nullable: true
        total_return:
          type: number
          format: double
          nullable: true
        benchmark_return:
          type: number
          format: double
          nullable: true
        points:
          type: array
          items:
            $ref: '#/components/schemas/PriceChartPoint'
      required:
      - benchmark_return
      - currency
      - is_partial_period
      - points
      - price_return
      - start_date
      - symbol
      - total_return
    PriceChartPoint:
      type: object
      properties:
        date:
          type: string
          format: date
        price:
          type: string
          format: decimal
        total_return:
          type: number
          format: double
        benchmark_return:
          type: number
          format: double
      required:
      - benchmark_return
      - date
      - price
      - total_return
    ProgressCard:
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ProgressCardRow'
      required:
      - rows
    ProgressCardRow:
      type: object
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
    ProposedTrade:
      type: object
      properties:
        side:
          enum:
          - buy
          - sell
          type: string
          x-spec-enum-id: 45125163f2e8a9b0
        symbol:
          type: string
        name:
          type: string
        quantity:
          type: string
          format: decimal
        estimated_price:
          type: string
          format: decimal
        estimated_value:
          type: string
          format: decimal
        target_weight:
          type: string
          format: decimal
        current_weight:
          type: string
          format: decimal
          nullable: true
        resulting_weight:
          type: string
          format: decimal
          nullable: true
      required:
      - current_weight
      - estimated_price
      - estimated_value
      - name
      - quantity
      - resulting_weight
      - side
      - symbol
      - target_weight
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
      properties:
        title:
          type: string
        detail:
          type: string
      required:
      - detail
      - title
    RebalanceProposal:
      type: object
      properties:
        account:
          $ref: '#/components/schemas/LinkedAccount'
        restriction:
          enum:
          - connection_read_only
          - connection_needs_reauth
          - connection_removed
          - null
          type: string
          x-spec-enum-id: '7315283086628259'
          nullable: true
        currency:
          type: string
        available_cash:
          type: string
          format: decimal
        estimated_cost:
          type: string
          format: decimal
        estimated_proceeds:
          type: string
          format: decimal
        trades:
          type: array
          items:
            $ref: '#/components/schemas/ProposedTrade'
        state:
          enum:
          - ready
          - no_holdings
          - no_trades
          - orders_open
          - second_step
          type: string
          x-spec-enum-id: 203ae1bc5022a98d
        is_cash_short:
          type: boolean
        second_step_trades:
          type: array
          items:
            $ref: '#/components/schemas/ProposedTrade'
        open_batch_id:
          type: string
          format: uuid
          nullable: true
      required:
      - account
      - available_cash
      - currency
      - estimated_cost
      - estimated_proceeds
      - is_cash_short
      - open_batch_id
      - restriction
      - second_step_trades
      - state
      - trades
    RecurringPlanDetail:
      type: object
      properties:
        account_id:
          type: string
          format: uuid
        amount:
          type: string
          format: decimal
        currency:
          type: string
        frequency:
          enum:
          - weekly
          - monthly
          type: string
          x-spec-enum-id: ec0e94e00748fd6f
        day:
          type: integer
        status:
          enum:
          - active
          - paused
          type: string
          x-spec-enum-id: 7806127e1d180d9c
        next_run_date:
          type: string
          format: date
          nullable: true
        recent_runs:
          type: array
          items:
            $ref: '#/components/schemas/RecurringRun'
      required:
      - account_id
      - amount
      - currency
      - day
      - frequency
      - next_run_date
      - recent_runs
      - status
    RecurringPlanInputRequest:
      type: object
      properties:
        account_id:
          type: string
          format: uuid
        frequency:
          enum:
          - weekly
          - monthly
          type: string
          x-spec-enum-id: a4654523283ec9db
        day:
          type: integer
          description: 1 (Monday) to 7 if weekly; 1 to 31 if monthly.
        amount:
          type: string
          format: decimal
          description: In the account's currency.
      required:
      - account_id
      - amount
      - day
      - frequency
    RecurringPlanPreview:
      type: object
      properties:
        next_run_date:
          type: string
          format: date
        currency:
          type: string
        available_cash:
          type: string
          format: decimal
        minimum_amount:
          type: string
          format: decimal
      required:
      - available_cash
      - currency
      - minimum_amount
      - next_run_date
    RecurringRun:
      type: object
      properties:
        due_date:
          type: string
          format: date
        batch_id:
          type: string
          format: uuid
          nullable: true
        skip_reason:
          enum:
          - insufficient_cash
          - amount_too_small
          - price_unavailable
          - connection_read_only
          - connection_needs_reauth
          - null
          type: string
          x-spec-enum-id: 40974b796c6995b3
          nullable: true
      required:
      - batch_id
      - due_date
      - skip_reason
    RefreshTokenRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
      required:
      - refresh
    ResearchNotes:
      type: object
      properties:
        symbol:
          type: string
        is_held:
          type: boolean
        watch_points:
          type: array
          items:
            $ref: '#/components/schemas/WatchPoint'
      required:
      - is_held
      - symbol
      - watch_points
    RiskStatistics:
      type: object
      properties:
        volatility:
          type: number
          format: double
          nullable: true
        beta:
          type: number
          format: double
          nullable: true
        max_drawdown:
          type: number
          format: double
          nullable: true
        return_count:
          type: integer
      required:
      - beta
      - max_drawdown
      - return_count
      - volatility
    SessionTokens:
      type: object
      properties:
        access:
          type: string
        refresh:
          type: string
      required:
      - access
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
    SpellingCorrection:
      type: object
      properties:
        typed_word:
          type: string
        corrected_word:
          type: string
      required:
      - corrected_word
      - typed_word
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
    Suggestion:
      type: object
      properties:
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
          type: string
          x-spec-enum-id: 28016a8f6d56f4d8
        text:
          type: string
      required:
      - intent
      - text
    SuggestionList:
      type: object
      properties:
        holding_count:
          type: integer
        as_of:
          type: string
          format: date-time
          nullable: true
        suggestions:
          type: array
          items:
            $ref: '#/components/schemas/Suggestion'
      required:
      - as_of
      - holding_count
      - suggestions
    ThemeDetail:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        description:
          type: string
        risk:
          type: string
        items:
          type: array
          items:
            $ref: '#/components/schemas/ThemeItem'
      required:
      - description
      - id
      - items
      - name
      - risk
    ThemeItem:
      type: object
      properties:
        symbol:
          type: string
        name:
          type: string
        target_weight:
          type: string
          format: decimal
        reason:
          type: string
      required:
      - name
      - reason
      - symbol
      - target_weight
    ThemeList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ThemeSummary'
      required:
      - results
    ThemeMatch:
      type: object
      properties:
        name:
          type: string
        has_enough_matches:
          type: boolean
        items:
          type: array
          items:
            $ref: '#/components/schemas/ThemeItem'
        exclusions:
          type: array
          items:
            type: string
        unmatched_terms:
          type: array
          items:
            type: string
        partial_matches:
          type: array
          items:
            $ref: '#/components/schemas/PartialMatch'
        corrections:
          type: array
          items:
            $ref: '#/components/schemas/SpellingCorrection'
      required:
      - corrections
      - exclusions
      - has_enough_matches
      - items
      - name
      - partial_matches
      - unmatched_terms
    ThemeSummary:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        description:
          type: string
        item_count:
          type: integer
        basket_return:
          type: number
          format: double
          nullable: true
        benchmark_return:
          type: number
          format: double
          nullable: true
      required:
      - basket_return
      - benchmark_return
      - description
      - id
      - item_count
      - name
    ThemeTextRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 300
      required:
      - text
    TopConstituents:
      type: object
      properties:
        as_of_date:
          type: string
          format: date
        items:
          type: array
          items:
            $ref: '#/components/schemas/FundConstituent'
      required:
      - as_of_date
      - items
    WatchPoint:
      type: object
      properties:
        kind:
          enum:
          - earnings
          - ownership
          - news
          - dividend
          - drawdown
          - volatility
          - analyst
          - concentration
          type: string
          x-spec-enum-id: 1834c74720b14e54
        title:
          type: string
        detail:
          type: string
        sentence:
          type: string
        source:
          allOf:
          - $ref: '#/components/schemas/AnswerSource'
          nullable: true
      required:
      - detail
      - kind
      - sentence
      - source
      - title
    WeekChange:
      type: object
      properties:
        kind:
          enum:
          - price_move
          - limit_crossed
          - position_opened
          - position_closed
          - buy
          - sell
          - dividend
          - deposit
          - withdrawal
          - transfer_in
          - transfer_out
          - weight_change
          - earnings_due
          type: string
          x-spec-enum-id: 2f2519273c10666e
        symbol:
          type: string
          nullable: true
        name:
          type: string
          nullable: true
        date:
          type: string
          format: date
          nullable: true
        account_name:
          type: string
          nullable: true
        amount:
          type: string
          format: decimal
          nullable: true
        quantity:
          type: string
          format: decimal
          nullable: true
        price_return:
          type: number
          format: double
          nullable: true
        opening_weight:
          type: string
          format: decimal
          nullable: true
        closing_weight:
          type: string
          format: decimal
          nullable: true
        limit:
          type: string
          format: decimal
          nullable: true
      required:
      - account_name
      - amount
      - closing_weight
      - date
      - kind
      - limit
      - name
      - opening_weight
      - price_return
      - quantity
      - symbol
    WeekSummary:
      type: object
      properties:
        detail:
          $ref: '#/components/schemas/PerformanceDetail'
        highlights:
          type: array
          items:
            $ref: '#/components/schemas/WeekChange'
        changes:
          type: array
          items:
            $ref: '#/components/schemas/WeekChange'
      required:
      - changes
      - detail
      - highlights
    WeightsCard:
      type: object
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
