class FakeMailSender:
    def __init__(self):
        self.messages = []
        self.is_available = True

    async def send(self, message):
        if not self.is_available:
            raise ConnectionRefusedError
        self.messages.append(message)
