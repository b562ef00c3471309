"""Role checks. Services call them, so that routes, the agent and the CLI share the rules."""

from uuid import UUID

from dealwave.accounts.models import Role, User
from dealwave.core.errors import ForbiddenError


def require_member(user: User) -> UUID:
    """Return the id of the user's fund."""
    if user.fund_id is None or user.removed_at is not None:
        raise ForbiddenError("user must be a current fund member")
    return user.fund_id


def require_founder(user: User) -> None:
    if user.role is not Role.FOUNDER:
        raise ForbiddenError(f"role must be 'founder', got '{user.role}'")


def require_director(user: User) -> UUID:
    if user.role is not Role.DIRECTOR:
        raise ForbiddenError(f"role must be 'director', got '{user.role}'")
    return require_member(user)


def require_admin(user: User) -> UUID:
    if not user.is_admin:
        raise ForbiddenError("user must be a fund administrator")
    return require_member(user)


def require_director_or_admin(user: User) -> UUID:
    if user.role is not Role.DIRECTOR and not user.is_admin:
        raise ForbiddenError(f"user must be a director or an administrator, got '{user.role}'")
    return require_member(user)
