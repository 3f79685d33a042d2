openapi: 3.0.3
info:
  title: Plainstake API
  version: 1.0.0
paths: {}
components: {}
