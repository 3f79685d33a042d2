"""A local chat-completions server that gives scripted replies."""

import json
import threading
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

# In place of a chunk: send nothing more until the server stops.
STALL = object()


def build_chunk(finish_reason=None, **delta):
    return {"choices": [{"index": 0, "delta": delta, "finish_reason": finish_reason}]}


def build_call_chunk(index=0, call_id=None, name=None, arguments=""):
    return build_chunk(tool_calls=[{"index": index, "id": call_id, "function": {"name": name, "arguments": arguments}}])


def request_tool(name, **arguments):
    return [build_call_chunk(0, "call_a", name, json.dumps(arguments)), build_chunk("tool_calls")]


def reply_with_text(text):
    return [*(build_chunk(content=text[index : index + 7]) for index in range(0, len(text), 7)), build_chunk("stop")]


def echo_first_finding(body):
    return reply_with_text(json.loads(body["messages"][-1]["content"])["findings"][0])


class ChatServer(ThreadingHTTPServer):
    """Each of replies is a list of chunks, an HTTP status, or a function from the request body to either."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), ChatRequestHandler)
        self.replies = []
        self.request_bodies = []
        self.stop_event = threading.Event()


class ChatRequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.request_bodies.append(body)
        reply = self.server.replies.pop(0)
        reply = reply(body) if callable(reply) else reply
        if isinstance(reply, int):
            self.send_error(reply)
            return
        self.send_response(200)
        self.send_header("Content-Type", "text/event-stream")
        self.end_headers()
        with suppress(ConnectionError):
            for chunk in reply:
                self.send_chunk(chunk)

    def send_chunk(self, chunk):
        if chunk is STALL:
            self.server.stop_event.wait()
        else:
            self.wfile.write(f"data: {chunk if isinstance(chunk, str) else json.dumps(chunk)}\n\n".encode())

    def log_message(self, *args):
        pass
