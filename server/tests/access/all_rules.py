from tests.access import account_rules, chat_rules, content_rules

RULES = [*account_rules.RULES, *chat_rules.RULES, *content_rules.RULES]
