from typing import Annotated

from pydantic import Field

from promyk.schemas import Money

Amount = Annotated[Money, Field(ge=0)]
Price = Annotated[Money, Field(gt=0, le=1_000_000)]
