from haulbook.mail.sender import MailDeliveryError


class FakeMailSender:
    def __init__(self):
        self.messages = []
        self.is_available = True

    async def send(self, message):
        if not self.is_available:
            raise MailDeliveryError("connection refused")
        self.messages.append(message)
