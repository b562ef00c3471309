"""Driving an import through the API."""

from io import BytesIO

from openpyxl import Workbook

from tests.support.requests import upload_file


def build_workbook(rows_by_sheet, number_formats=None):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for sheet_name, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(sheet_name)
        for row in rows:
            sheet.append(row)
        for coordinate, number_format in (number_formats or {}).items():
            sheet[coordinate].number_format = number_format
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


class ImportClient:
    """Each step runs the queued jobs, as a worker would."""

    def __init__(self, client, run_jobs):
        self.client = client
        self.run_jobs = run_jobs

    async def get_json(self, url, **params):
        return (await self.client.get(url, params=params)).raise_for_status().json()

    async def analyze_file(self, content):
        """Return the URL of the new import."""
        content = content.encode() if isinstance(content, str) else content
        upload_id = await upload_file(self.client, content, purpose="spreadsheet", name="deals")
        (await self.client.post("/imports", json={"uploadId": upload_id})).raise_for_status()
        await self.run_jobs()
        return f"/imports/{upload_id}"

    async def request_preview(self, url, column_changes=None, **option_changes):
        options = (await self.get_json(f"{url}/mapping"))["options"] | option_changes
        for column_index, changes in (column_changes or {}).items():
            options["columns"][column_index] |= changes
        response = await self.client.post(f"{url}/preview", json=options)
        await self.run_jobs()
        return response

    async def preview_file(self, content, **changes):
        url = await self.analyze_file(content)
        (await self.request_preview(url, **changes)).raise_for_status()
        return url

    async def run_action(self, url, action):
        (await self.client.post(f"{url}/{action}")).raise_for_status()
        await self.run_jobs()

    async def import_file(self, content, **changes):
        url = await self.preview_file(content, **changes)
        await self.run_action(url, "start")
        return url

    async def list_applications(self):
        """Return the details of the fund's applications, ordered by name."""
        cards = (await self.get_json("/applications"))["items"]
        cards.sort(key=lambda card: card["name"])
        return [await self.get_json(f"/applications/{card['id']}") for card in cards]

    async def list_names(self):
        return [application["name"] for application in await self.list_applications()]

    async def import_application(self, content, **changes):
        """Import `content` and return the application whose name sorts first."""
        await self.import_file(content, **changes)
        return (await self.list_applications())[0]
