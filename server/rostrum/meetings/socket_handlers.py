from rostrum.websocket.handler_types import HandlerTable

HANDLERS: HandlerTable = {}
