from wagedial.errors import DomainError, ErrorCode


class DailyLimitError(DomainError):
    status_code = 429
    error_code = ErrorCode.DAILY_LIMIT
    message = "the quota for this UTC day is exhausted"


class UnknownTemplateError(DomainError):
    status_code = 422
    error_code = ErrorCode.UNKNOWN_TEMPLATE
    message = "templateId is not in the catalogue"


class QuestionRepeatedError(DomainError):
    status_code = 409
    error_code = ErrorCode.QUESTION_REPEATED
    message = "templateId is unanswered in the thread, or was already sent in the room"


class NoQuestionToAnswerError(DomainError):
    status_code = 409
    error_code = ErrorCode.NO_QUESTION_TO_ANSWER
    message = "templateId does not answer an unanswered question from the other member"
