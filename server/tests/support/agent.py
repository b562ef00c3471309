import re


def list_row_names(run):
    """Return the linked first cell of each table row in the run's answer."""
    return re.findall(r"^\| \[(.+?)\]\(dealwave://", run["answerMarkdown"], re.MULTILINE)


async def reload_run(client, run):
    return (await client.get(f"/agent/runs/{run['id']}")).json()


def build_plan(tool, *conditions, needs_results=False, **arguments):
    """Build a model's reply with one call; each condition is `(field, value)`."""
    selection = {"conditions": [{"field": field, "values": [value]} for field, value in conditions]}
    call = {"tool": tool, "selection": selection, **arguments}
    return {"threads": [{"title": "Work", "calls": [call]}], "needs_results": needs_results}
