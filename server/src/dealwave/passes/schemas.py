from dealwave.core.schemas import LongText, Schema


class PassNoteCreate(Schema):
    text: LongText
