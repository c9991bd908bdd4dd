from tests.contract import account_cases, record_cases


def build_access_matrix(records):
    return [
        *account_cases.build_account_cases(),
        *account_cases.build_catalog_cases(records),
        *account_cases.build_content_cases(),
        *record_cases.build_quote_cases(records),
        *record_cases.build_lead_cases(records),
        *record_cases.build_media_cases(records),
        *record_cases.build_installation_cases(records),
        *record_cases.build_ticket_cases(records),
        *record_cases.build_reward_cases(records),
    ]
