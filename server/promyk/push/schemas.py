from pydantic import Field

from promyk.push.models import PushPlatform
from promyk.schemas import Schema


class PushRegistration(Schema):
    token: str = Field(max_length=1024, pattern=r"^[!-~]+$", description="From APNs or FCM.")
    platform: PushPlatform
