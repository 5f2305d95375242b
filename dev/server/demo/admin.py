"""A logo, a custom role and a user who has been invited to it."""

from io import BytesIO

from PIL import Image, ImageDraw

from dev.server.demo.company import DemoCompany
from dhuri.companies.logos import encode_logo, set_logo
from dhuri.users.roles import create_role, update_role
from dhuri.users.schemas import RoleCreate, RoleUpdate, UserCreate
from dhuri.users.users import create_user

LOGO_COLOR = "#C2410C"


def load_admin(demo: DemoCompany) -> None:
    demo.run_service(set_logo, "logo.png", encode_logo(draw_logo()))

    view_keys = {"item.view", "stock.view"}
    role = demo.run_service(create_role, RoleCreate(name="Stock auditor", permissions=view_keys))
    demo.run_service(update_role, role.id, RoleUpdate(permissions=view_keys | {"stock.count"}))
    auditor = UserCreate(
        name="Demo Auditor",
        email="auditor@dhuri.test",
        role_ids={role.id},
        branch_ids={demo.branch_ids["Pune depot"]},
    )
    demo.run_service(create_user, auditor)


def draw_logo() -> BytesIO:
    image = Image.new("RGBA", (720, 240))
    canvas = ImageDraw.Draw(image)
    canvas.regular_polygon((110, 120, 108), n_sides=6, fill=LOGO_COLOR)
    canvas.circle((110, 120), 48, fill="white")
    canvas.text((245, 120), "SHAKTI", LOGO_COLOR, anchor="lm", font_size=128, stroke_width=3)
    output = BytesIO()
    image.save(output, "PNG")
    output.seek(0)
    return output
