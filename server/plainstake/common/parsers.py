from collections.abc import Mapping
from io import BytesIO
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import BaseParser, JSONParser

from plainstake.common.errors import RequestTooLargeError

MAX_BODY_BYTES = 64 * 1024


class BoundedJSONParser(BaseParser):
    media_type = JSONParser.media_type

    def parse(
        self, stream: IO[Any], media_type: str | None = None, parser_context: Mapping[str, Any] | None = None
    ) -> Any:
        body = stream.read(MAX_BODY_BYTES + 1)
        if len(body) > MAX_BODY_BYTES:
            raise RequestTooLargeError("request_too_large", f"The request body exceeds {MAX_BODY_BYTES} bytes.")
        try:
            return JSONParser().parse(BytesIO(body))
        except RecursionError as error:
            raise ParseError("The request body exceeds the maximum JSON nesting depth.") from error
