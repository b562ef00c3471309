from dealwave.core.schemas import Schema
from dealwave.funds.schemas import MemberRole


class MemberUpdate(Schema):
    """`is_admin` applies to a director; an admin always has the rights and a manager never."""

    role: MemberRole
    is_admin: bool = False
