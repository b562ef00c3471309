async def test_column_statement_count_is_independent_of_the_page_size(
    manager_client, create_application, executed_statements
):
    for _ in range(3):
        await create_application(lead_manager_id=manager_client.user.id)
    statement_counts = set()

    for limit in (1, 3):
        executed_statements.clear()
        await manager_client.get("/applications", params={"stage": "new", "limit": limit})
        statement_counts.add(len(executed_statements))

    assert len(statement_counts) == 1
